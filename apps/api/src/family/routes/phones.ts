import { idSchema, phoneNameSchema, type PhoneList } from '@smidgen/core';
import { Router } from 'express';
import { z } from 'zod';
import { parseInput } from '../../http/input';
import type { Services } from '../../services';
import { createAuthenticator } from '../account/authenticate';

const phonePathSchema = z.object({ id: idSchema });

export function createPhoneRouter(services: Services): Router {
  const { sessions } = services.repositories;
  const authenticate = createAuthenticator(services);
  const router = Router();

  router.get('/phones', async (request, response) => {
    const { accountId, sessionId } = await authenticate(request);
    const phones = (await sessions.list(accountId)).map(({ id, name, createdAt, lastSyncAt }) => ({
      id,
      name,
      isThisPhone: id === sessionId,
      signedInAt: createdAt,
      lastSyncAt,
    }));
    response.json({ phones } satisfies PhoneList);
  });

  router.post('/phones/name', async (request, response) => {
    const caller = await authenticate(request);
    await sessions.rename(caller, parseInput(phoneNameSchema, request.body).name);
    response.status(204).end();
  });

  router.delete('/phones/:id', async (request, response) => {
    const { accountId } = await authenticate(request);
    const { id } = parseInput(phonePathSchema, request.params);
    await sessions.end({ accountId, sessionId: id });
    response.status(204).end();
  });

  return router;
}
