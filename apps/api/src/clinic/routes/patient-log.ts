import { pipeline } from 'node:stream/promises';
import { patientLogQuerySchema } from '@smidgen/core';
import { Router } from 'express';
import { idInPath, parseInput } from '../../http/input';
import { requireStaff } from '../access/cookie';
import type { PortalServices } from '../context';
import { exportCsv } from '../log/export-csv';
import { readDoseGraphs } from '../log/read-graphs';
import { readLogPage } from '../log/read-page';
import { readSummary } from '../log/read-summary';

export function createPatientLogRouter(services: PortalServices): Router {
  const router = Router();

  router.get('/patients/:id/log', async (request, response) => {
    const context = await requireStaff(services, request);
    const query = parseInput(patientLogQuerySchema, request.query);
    response.json(await readLogPage(context, idInPath(request.params.id), query));
  });

  router.get('/patients/:id/chart', async (request, response) => {
    const context = await requireStaff(services, request);
    const query = parseInput(patientLogQuerySchema, request.query);
    response.json(await readDoseGraphs(context, idInPath(request.params.id), query));
  });

  router.get('/patients/:id/summary', async (request, response) => {
    const context = await requireStaff(services, request);
    response.json(await readSummary(context, idInPath(request.params.id)));
  });

  router.get('/patients/:id/log.csv', async (request, response) => {
    const context = await requireStaff(services, request);
    const query = parseInput(patientLogQuerySchema, request.query);
    const { fileName, chunks } = await exportCsv(context, idInPath(request.params.id), query);
    await pipeline(chunks, response.attachment(fileName));
  });

  return router;
}
