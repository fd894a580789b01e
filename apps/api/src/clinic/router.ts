import { actionPlanSchema, protocolSchema } from '@smidgen/core';
import cookieParser from 'cookie-parser';
import { Router } from 'express';
import type { Database } from '../db/database';
import type { Services } from '../services';
import { refuseCrossSiteWrites } from './access/same-origin';
import { createAccessRouter } from './routes/access';
import { createClinicRouter } from './routes/clinic';
import { createLinkCodesRouter } from './routes/link-codes';
import { createPatientChangesRouter } from './routes/patient-changes';
import { createPatientLogRouter } from './routes/patient-log';
import { createPatientsRouter } from './routes/patients';
import { createTemplatesRouter } from './routes/templates';

/** Processes that share a `buildId` share their cached patient rows, so they must run the same code. */
export function createPortalRouter(
  apiServices: Services,
  database: Database,
  buildId: string,
): Router {
  const services = { ...apiServices, database };

  return Router().use(
    refuseCrossSiteWrites(services.settings.publicUrl),
    cookieParser(),
    createAccessRouter(services),
    createClinicRouter(services),
    createPatientsRouter(services, buildId),
    createPatientLogRouter(services),
    createPatientChangesRouter(services),
    createTemplatesRouter(services, '/protocols', 'protocol', protocolSchema),
    createTemplatesRouter(services, '/action-plans', 'action_plan', actionPlanSchema),
    createLinkCodesRouter(services),
  );
}
