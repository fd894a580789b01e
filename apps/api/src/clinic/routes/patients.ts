import { patientListQuerySchema } from '@smidgen/core';
import { Router } from 'express';
import { idInPath, parseInput } from '../../http/input';
import { requireStaff } from '../access/cookie';
import type { PortalServices } from '../context';
import { listPatients } from '../patient-list/list-patients';
import { viewPatient } from '../patients/read-patient';

export function createPatientsRouter(services: PortalServices, buildId: string): Router {
  const router = Router();

  router.get('/patients', async (request, response) => {
    const context = await requireStaff(services, request);
    const query = parseInput(patientListQuerySchema, request.query);
    response.json(await listPatients({ ...context, buildId }, query));
  });

  router.get('/patients/:id', async (request, response) => {
    const context = await requireStaff(services, request);
    response.json(await viewPatient(context, idInPath(request.params.id)));
  });

  return router;
}
