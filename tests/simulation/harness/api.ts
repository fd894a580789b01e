import { answerErrors } from '@smidgen/api/src/middleware/answer-errors';
import { createAuthRouter } from '@smidgen/api/src/routes/auth';
import { createLinkRouter } from '@smidgen/api/src/routes/links';
import { createSyncRouter } from '@smidgen/api/src/routes/sync';
import type { Services } from '@smidgen/api/src/services/services';
import type { Fetch } from '@smidgen/mobile/src/services/api-request';
import { Router } from 'express';

/** As much of a `Response` as the API client reads. */
export function replyOf(status: number, text = ''): Response {
  return { status, ok: status < 300, json: async () => JSON.parse(text) };
}

/** Hands requests straight to the API's routers, since HTTP would make a long run much slower. */
export function fetchFromRouters(services: Services): Fetch {
  const routes = Router().use(
    createSyncRouter(services),
    createAuthRouter(services),
    createLinkRouter(services),
    answerErrors(services.logger),
  );

  return (address, { method, headers, body }) =>
    new Promise((resolve, reject) => {
      const { pathname, searchParams } = new URL(address);
      const request = {
        method,
        url: pathname,
        query: Object.fromEntries(searchParams),
        headers: { authorization: headers.Authorization },
        body: body && JSON.parse(body),
      };
      const responseWith = (status: number) => ({
        status: responseWith,
        set: () => {},
        json: (answer: unknown) => resolve(replyOf(status, JSON.stringify(answer))),
        end: () => resolve(replyOf(status)),
      });
      routes(request, responseWith(200), () => reject(new Error(`No route for ${pathname}.`)));
    });
}
