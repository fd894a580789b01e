import type { RequestHandler } from 'express';
import type { Logger } from '../logger';

/** The pattern, such as /patients/:id. An address can hold ids, or a name that was searched for. */
function routePattern({ route }: { route?: { path: string } }): string | undefined {
  return route?.path;
}

export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startedAt = performance.now();
    response.on('finish', () => {
      const line = {
        method: request.method,
        route: routePattern(request),
        status: response.statusCode,
        ms: Math.round(performance.now() - startedAt),
      };
      logger.info(line, 'request');
    });
    next();
  };
}
