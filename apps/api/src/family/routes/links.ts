import {
  linkPreviewRequestSchema,
  patientSchema,
  redeemRequestSchema,
  unlinkRequestSchema,
} from '@smidgen/core';
import { Router } from 'express';
import { parseInput } from '../../http/input';
import { createAuthenticator } from '../account/authenticate';
import { previewCode, redeemCode } from '../links/redeem';
import { unlinkAsFamily } from '../links/unlink';
import type { Services } from '../../services';
import { limitFailures, type Attempt } from '../../auth/throttle';

export function createLinkRouter(services: Services): Router {
  const authenticate = createAuthenticator(services);
  const router = Router();

  router.post('/link-codes/preview', async (request, response) => {
    const { accountId } = await authenticate(request);
    const { code } = parseInput(linkPreviewRequestSchema, request.body);
    const attempt: Attempt = { action: 'link-code', account: accountId, ip: request.ip };
    response.json(await limitFailures(services, attempt, () => previewCode(services, code)));
  });

  router.post('/link-codes/redeem', async (request, response) => {
    const caller = await authenticate(request);
    const input = parseInput(redeemRequestSchema, request.body);
    const attempt: Attempt = { action: 'link-code', account: caller.accountId, ip: request.ip };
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
