import { errorHandler } from '@smidgen/api/src/http/error-handler';
import { createAccountRouter } from '@smidgen/api/src/family/routes/account';
import { createAuthRouter } from '@smidgen/api/src/family/routes/auth';
import { createLinkRouter } from '@smidgen/api/src/family/routes/links';
import { createSyncRouter } from '@smidgen/api/src/family/routes/sync';
import type { Services } from '@smidgen/api/src/services';
import type { Fetch } from '@smidgen/mobile/src/services/api/request';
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
    createAccountRouter(services),
    createLinkRouter(services),
    errorHandler(services.logger),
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
        setHeader: () => {},
        json: (answer: unknown) => resolve(replyOf(status, JSON.stringify(answer))),
        end: (text?: string) => resolve(replyOf(status, text)),
      });
      routes(request, responseWith(200), () => reject(new Error(`No route for ${pathname}.`)));
    });
}
