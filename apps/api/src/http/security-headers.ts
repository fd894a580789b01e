import type { RequestHandler } from 'express';
import helmet from 'helmet';

export function securityHeaders(publicUrl: string): RequestHandler {
  // On a plain http address, upgrading would leave the portal without its scripts.
  const upgradeInsecureRequests = publicUrl.startsWith('https:') ? [] : null;
  return helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests } } });
}

export const neverCache: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

/** For files that hold nobody's data. */
export const allowCaching: RequestHandler = (_request, response, next) => {
  response.removeHeader('Cache-Control');
  next();
};
