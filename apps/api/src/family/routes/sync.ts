import {
  RECORD_FORMAT,
  patientSchema,
  pushRequestSchema,
  upgradeRecord,
  type PushResponse,
} from '@smidgen/core';
import { Router } from 'express';
import { z } from 'zod';
import { checkFormat } from '../../db/stored-json';
import { sendJson } from '../../http/compression';
import { parseInput } from '../../http/input';
import { createAuthenticator, createTokenCheck } from '../account/authenticate';
import type { Services } from '../../services';
import { pull } from '../sync/pull';
import { push } from '../sync/push';

const pullQuerySchema = z.object({
  since: z.string().optional(),
  timeZone: z.string().optional(),
  needsUpdate: z.stringbool().optional(),
});
const patientPathSchema = patientSchema.pick({ id: true });

export function createSyncRouter(services: Services): Router {
  const authenticate = createAuthenticator(services);
  const checkToken = createTokenCheck(services);
  const router = Router();

  router.get('/sync', async (request, response) => {
    const session = checkToken(request);
    const page = await pull(services, session, parseInput(pullQuerySchema, request.query));
    sendJson(request, response, page);
  });

  router.post('/sync', async (request, response) => {
    const session = checkToken(request);
    const { format, records } = parseInput(pushRequestSchema, request.body);
    checkFormat(format);
    const upgraded = records.map((record) => upgradeRecord(record, format));
    const results = await push(services, session, upgraded);
    sendJson(request, response, { format: RECORD_FORMAT, results } satisfies PushResponse);
  });

  // An unknown id gets a tombstone too, since the push that adds this patient may still be on its way.
  router.delete('/patients/:id', async (request, response) => {
    const { accountId } = await authenticate(request);
    const { id } = parseInput(patientPathSchema, request.params);
    await services.repositories.records.withLock(accountId, (account) =>
      account.deletePatient(id, services.clock.now().toISOString()),
    );
    response.status(204).end();
  });

  return router;
}
