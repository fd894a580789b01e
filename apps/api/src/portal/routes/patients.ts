import { patientListQuerySchema, patientLogQuerySchema } from '@smidgen/core';
import { Router } from 'express';
import { parseInput } from '../../input';
import { asStaff } from '../access/cookie';
import type { PortalServices } from '../context';
import { listPatients } from '../patients/list-patients';
import { exportLog, readDoseChart, readLogPage } from '../patients/read-log';
import { viewPatient } from '../patients/read-patient';
import { idInPath } from '../refusals';

export function createPatientsRouter(services: PortalServices): Router {
  const router = Router();

  router.get('/patients', async (request, response) => {
    const context = await asStaff(services, request);
    response.json(await listPatients(context, parseInput(patientListQuerySchema, request.query)));
  });

  router.get('/patients/:id', async (request, response) => {
    const context = await asStaff(services, request);
    response.json(await viewPatient(context, idInPath(request.params.id)));
  });

  router.get('/patients/:id/log', async (request, response) => {
    const context = await asStaff(services, request);
    const query = parseInput(patientLogQuerySchema, request.query);
    response.json(await readLogPage(context, idInPath(request.params.id), query));
  });

  router.get('/patients/:id/chart', async (request, response) => {
    const context = await asStaff(services, request);
    const query = parseInput(patientLogQuerySchema, request.query);
    response.json(await readDoseChart(context, idInPath(request.params.id), query));
  });

  router.get('/patients/:id/log.csv', async (request, response) => {
    const context = await asStaff(services, request);
    const query = parseInput(patientLogQuerySchema, request.query);
    const { fileName, csv } = await exportLog(context, idInPath(request.params.id), query);
    response.attachment(fileName).send(csv);
  });

  return router;
}
