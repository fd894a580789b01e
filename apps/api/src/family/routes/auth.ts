import {
  familyResetSchema,
  refreshSchema,
  resetRequestSchema,
  signInSchema,
  signUpSchema,
} from '@smidgen/core';
import { Router } from 'express';
import { parseInput } from '../../http/input';
import { sendInBackground } from '../../mailer';
import { signIn, signUp } from '../account/accounts';
import { saveEmailCode } from '../account/email';
import { birthDateNeeded, confirmReset, requestReset } from '../account/password-reset';
import type { Services } from '../../services';
import { endSession, refreshSession } from '../account/sessions';
import { forgetTries, limitFailures, limitTries, type Attempt } from '../../auth/throttle';

export function createAuthRouter(services: Services): Router {
  const router = Router();

  router.post('/auth/sign-up', async (request, response) => {
    const credentials = parseInput(signUpSchema, request.body);
    await limitTries(services, { action: 'sign-up', account: credentials.email, ip: request.ip });
    const signedIn = await signUp(services, credentials);
    sendInBackground(services, await saveEmailCode(services, signedIn.account));
    response.status(201).json(signedIn);
  });

  router.post('/auth/sign-in', async (request, response) => {
    const credentials = parseInput(signInSchema, request.body);
    const attempt: Attempt = { action: 'sign-in', account: credentials.email, ip: request.ip };
    response.json(await limitFailures(services, attempt, () => signIn(services, credentials)));
  });

  router.post('/auth/refresh', async (request, response) => {
    const { refreshToken } = parseInput(refreshSchema, request.body);
    response.json(await refreshSession(services, refreshToken));
  });

  router.post('/auth/sign-out', async (request, response) => {
    const { refreshToken } = parseInput(refreshSchema, request.body);
    await endSession(services, refreshToken);
    response.status(204).end();
  });

  router.post('/auth/reset-request', async (request, response) => {
    const { email } = parseInput(resetRequestSchema, request.body);
    await limitTries(services, { action: 'reset-request', account: email, ip: request.ip });
    await requestReset(services, email);
    await forgetTries(services, 'reset-confirm', email);
    response.status(204).end();
  });

  router.post('/auth/reset-confirm', async (request, response) => {
    const confirmation = parseInput(familyResetSchema, request.body);
    const attempt: Attempt = {
      action: 'reset-confirm',
      account: confirmation.email,
      ip: request.ip,
    };
    const result = await limitFailures(services, attempt, () =>
      confirmReset(services, confirmation),
    );
    if (result === 'birth_date_needed') throw birthDateNeeded();
    // People reset after guessing too often, and the new password must work at once.
    await forgetTries(services, 'sign-in', confirmation.email);
    response.status(204).end();
  });

  return router;
}
