import type { Request, RequestHandler } from 'express';
import { ApiError } from '../../errors';

const READING_METHODS = ['GET', 'HEAD', 'OPTIONS'];

function comesFromPortal(request: Request, portalOrigin: string): boolean {
  const site = request.get('Sec-Fetch-Site');
  if (site) return site === 'same-origin';

  // Browsers leave that header out over plain HTTP. A client that sends no Origin is not a browser.
  const origin = request.get('Origin');
  return !origin || [portalOrigin, `${request.protocol}://${request.host}`].includes(origin);
}

/** A SameSite cookie alone still travels with requests from a neighbouring subdomain. */
export function refuseCrossSiteWrites(portalOrigin: string): RequestHandler {
  return (request, _response, next) => {
    if (!READING_METHODS.includes(request.method) && !comesFromPortal(request, portalOrigin)) {
      throw new ApiError(403, 'cross_site', 'Changes can only be made from the portal itself.');
    }
    next();
  };
}
