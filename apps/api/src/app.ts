import { LIMITS } from '@smidgen/core';
import express, { type Express, type RequestHandler, type Router } from 'express';
import { notFound } from './errors';
import { compress } from './http/compression';
import { errorHandler } from './http/error-handler';
import { logRequests } from './http/log-requests';
import { allowCaching, neverCache, securityHeaders } from './http/security-headers';
import { createAccountRouter } from './family/routes/account';
import { createAuthRouter } from './family/routes/auth';
import { createEmailRouter } from './family/routes/email';
import { createHealthRouter } from './http/health';
import { createLinkRouter } from './family/routes/links';
import { createPhoneRouter } from './family/routes/phones';
import { createPortalPagesRouter } from './http/portal-pages';
import { createSubscriptionRouter } from './family/routes/subscription';
import { createSyncRouter } from './family/routes/sync';
import type { Services } from './services';

/** The portal runs on PostgreSQL only, so it is handed in apart from the services. */
export interface Portal {
  api?: Router;
  pagesFolder?: string;
}

const noSuchRoute: RequestHandler = () => {
  throw notFound('There is no such route.');
};

export function createApp(services: Services, portal: Portal = {}): Express {
  const { logger, settings } = services;
  const app = express();
  app.set('trust proxy', settings.trustedProxies);
  app.disable('etag');
  app.disable('x-powered-by');

  app.use(logRequests(logger));
  app.use(securityHeaders(settings.publicUrl));
  app.use(neverCache);
  app.use(express.json({ limit: LIMITS.bodyBytes }));

  // Nearly every request is a sync with a short answer, so nothing else runs before it.
  app.use(createSyncRouter(services));

  app.use(compress);
  app.use(createAuthRouter(services));
  app.use(createAccountRouter(services));
  app.use(createEmailRouter(services));
  app.use(createPhoneRouter(services));
  app.use(createSubscriptionRouter(services));
  app.use(createLinkRouter(services));
  app.use(createHealthRouter(services));
  if (portal.api) app.use('/portal-api', portal.api, noSuchRoute);
  if (portal.pagesFolder) app.use(allowCaching, createPortalPagesRouter(portal.pagesFolder));

  app.use(noSuchRoute);
  app.use(errorHandler(logger));
  return app;
}
