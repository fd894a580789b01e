import {
  acceptInvitationSchema,
  invitationTokenSchema,
  resetConfirmSchema,
  resetRequestSchema,
  signInSchema,
  type StaffSession,
} from '@smidgen/core';
import { Router } from 'express';
import { parseInput } from '../../http/input';
import { forgetTries, limitFailures, limitTries, type Attempt } from '../../auth/throttle';
import { sendSignedIn, requireStaff, signOut } from '../access/cookie';
import { acceptInvitation, previewInvitation } from '../access/invitations';
import { confirmReset, requestReset } from '../access/password-reset';
import { signIn } from '../access/sessions';
import type { PortalServices } from '../context';

export function createAccessRouter(services: PortalServices): Router {
  const router = Router();

  router.post('/session', async (request, response) => {
    const credentials = parseInput(signInSchema, request.body);
    const attempt: Attempt = {
      action: 'staff-sign-in',
      account: credentials.email,
      ip: request.ip,
    };
    const started = await limitFailures(services, attempt, () => signIn(services, credentials));
    sendSignedIn(services, response, started);
  });

  router.get('/session', async (request, response) => {
    const { staff, clinic } = await requireStaff(services, request);
    response.json({ staff, clinic } satisfies StaffSession);
  });

  router.delete('/session', (request, response) => signOut(services, request, response));

  router.post('/invitations/preview', async (request, response) => {
    const { token } = parseInput(invitationTokenSchema, request.body);
    response.json(await previewInvitation(services, token));
  });

  router.post('/invitations/accept', async (request, response) => {
    const { token, password } = parseInput(acceptInvitationSchema, request.body);
    sendSignedIn(services, response, await acceptInvitation(services, token, password));
  });

  router.post('/password/reset-request', async (request, response) => {
    const { email } = parseInput(resetRequestSchema, request.body);
    await limitTries(services, { action: 'staff-reset', account: email, ip: request.ip });
    await requestReset(services, email);
    await forgetTries(services, 'staff-confirm', email);
    response.status(204).end();
  });

  router.post('/password/reset-confirm', async (request, response) => {
    const confirmation = parseInput(resetConfirmSchema, request.body);
    const attempt: Attempt = {
      action: 'staff-confirm',
      account: confirmation.email,
      ip: request.ip,
    };
    await limitFailures(services, attempt, () => confirmReset(services, confirmation));
    await forgetTries(services, 'staff-sign-in', confirmation.email);
    response.status(204).end();
  });

  return router;
}
