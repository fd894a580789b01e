import {
  linkPreviewRequestSchema,
  patientSchema,
  redeemRequestSchema,
  unlinkRequestSchema,
} from '@smidgen/core';
import { Router } from 'express';
import { parseInput } from '../input';
import { createAuthenticator } from '../middleware/authenticate';
import { previewCode, redeemCode } from '../services/links/redeem';
import { unlinkAsFamily } from '../services/links/unlink';
import type { Services } from '../services/services';
import { limitFailures } from '../services/throttle';

export function createLinkRouter(services: Services): Router {
  const authenticate = createAuthenticator(services);
  const router = Router();

  router.post('/link-codes/preview', async (request, response) => {
    const { accountId } = await authenticate(request);
    const { code } = parseInput(linkPreviewRequestSchema, request.body);
    const attempt = { action: 'link-code', account: accountId, address: request.ip };
    response.json(await limitFailures(services, attempt, () => previewCode(services, code)));
  });

  router.post('/link-codes/redeem', async (request, response) => {
    const caller = await authenticate(request);
    const input = parseInput(redeemRequestSchema, request.body);
    const attempt = { action: 'link-code', account: caller.accountId, address: request.ip };
    response.json(
      await limitFailures(services, attempt, () => redeemCode(services, caller, input)),
    );
  });

  router.post('/patients/:id/unlink', async (request, response) => {
    const caller = await authenticate(request);
    const patientId = parseInput(patientSchema.shape.id, request.params.id);
    const { linkId } = parseInput(unlinkRequestSchema, request.body);
    response.json(await unlinkAsFamily(services, caller, { patientId, linkId }));
  });

  return router;
}
