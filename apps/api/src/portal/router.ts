import { actionPlanSchema, protocolSchema } from '@smidgen/core';
import cookieParser from 'cookie-parser';
import { Router } from 'express';
import type { Database } from '../db/database';
import type { Services } from '../services/services';
import { refuseCrossSiteWrites } from './access/same-origin';
import { createAccessRouter } from './routes/access';
import { createClinicRouter } from './routes/clinic';
import { createLinkCodesRouter } from './routes/link-codes';
import { createPatientChangesRouter } from './routes/patient-changes';
import { createPatientsRouter } from './routes/patients';
import { createTemplatesRouter } from './routes/templates';

export function createPortalRouter(apiServices: Services, database: Database): Router {
  const services = { ...apiServices, database };

  return Router().use(
    refuseCrossSiteWrites(services.settings.publicUrl),
    cookieParser(),
    createAccessRouter(services),
    createClinicRouter(services),
    createPatientsRouter(services),
    createPatientChangesRouter(services),
    createTemplatesRouter(services, '/protocols', 'protocol', protocolSchema),
    createTemplatesRouter(services, '/action-plans', 'action_plan', actionPlanSchema),
    createLinkCodesRouter(services),
  );
}
