import { LIMITS } from '@smidgen/core';
import express, { type Express, type RequestHandler, type Router } from 'express';
import { notFound } from './errors';
import { answerErrors } from './middleware/answer-errors';
import { logRequests } from './middleware/log-requests';
import { allowCaching, neverCache, securityHeaders } from './middleware/security-headers';
import { createAccountRouter } from './routes/account';
import { createAuthRouter } from './routes/auth';
import { createHealthRouter } from './routes/health';
import { createLinkRouter } from './routes/links';
import { createPortalPagesRouter } from './routes/portal-pages';
import { createSubscriptionRouter } from './routes/subscription';
import { createSyncRouter } from './routes/sync';
import type { Services } from './services/services';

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

  app.use(createSyncRouter(services));
  app.use(createAuthRouter(services));
  app.use(createAccountRouter(services));
  app.use(createSubscriptionRouter(services));
  app.use(createLinkRouter(services));
  app.use(createHealthRouter(services));
  if (portal.api) app.use('/portal-api', portal.api, noSuchRoute);
  if (portal.pagesFolder) app.use(allowCaching, createPortalPagesRouter(portal.pagesFolder));

  app.use(noSuchRoute);
  app.use(answerErrors(logger));
  return app;
}
