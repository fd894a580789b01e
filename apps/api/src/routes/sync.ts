import { patientSchema, pushRequestSchema, type PushResponse } from '@smidgen/core';
import { Router } from 'express';
import { z } from 'zod';
import { parseInput } from '../input';
import { createAuthenticator, createTokenCheck } from '../middleware/authenticate';
import type { Services } from '../services/services';
import { pull } from '../services/sync/pull';
import { push } from '../services/sync/push';

const pullQuerySchema = z.object({ since: z.string().optional(), timeZone: z.string().optional() });
const patientPathSchema = patientSchema.pick({ id: true });

export function createSyncRouter(services: Services): Router {
  const authenticate = createAuthenticator(services);
  const checkToken = createTokenCheck(services);
  const router = Router();

  router.get('/sync', async (request, response) => {
    const session = checkToken(request);
    response.json(await pull(services, session, parseInput(pullQuerySchema, request.query)));
  });

  router.post('/sync', async (request, response) => {
    const { accountId } = await authenticate(request);
    const { records } = parseInput(pushRequestSchema, request.body);
    response.json({ results: await push(services, accountId, records) } satisfies PushResponse);
  });

  // An unknown id is marked too, since the push that adds this patient may still be on its way.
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
