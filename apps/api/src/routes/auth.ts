import {
  refreshSchema,
  resetConfirmSchema,
  resetRequestSchema,
  signInSchema,
  signUpSchema,
} from '@smidgen/core';
import { Router } from 'express';
import { parseInput } from '../input';
import { confirmReset, requestReset, signIn, signUp } from '../services/accounts';
import type { Services } from '../services/services';
import { endSession, refreshSession } from '../services/sessions';
import { forgetTries, limitFailures, limitTries } from '../services/throttle';

export function createAuthRouter(services: Services): Router {
  const router = Router();

  router.post('/auth/sign-up', async (request, response) => {
    const credentials = parseInput(signUpSchema, request.body);
    const attempt = { action: 'sign-up', account: credentials.email, address: request.ip };
    const signedIn = await limitFailures(services, attempt, () => signUp(services, credentials));
    response.status(201).json(signedIn);
  });

  router.post('/auth/sign-in', async (request, response) => {
    const credentials = parseInput(signInSchema, request.body);
    const attempt = { action: 'sign-in', account: credentials.email, address: request.ip };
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
    await limitTries(services, { action: 'reset-request', account: email, address: request.ip });
    await requestReset(services, email);
    response.status(204).end();
  });

  router.post('/auth/reset-confirm', async (request, response) => {
    const confirmation = parseInput(resetConfirmSchema, request.body);
    const attempt = { action: 'reset-confirm', account: confirmation.email, address: request.ip };
    await limitFailures(services, attempt, () => confirmReset(services, confirmation));
    // People reset after guessing too often, and the new password must work at once.
    await forgetTries(services, 'sign-in', confirmation.email);
    response.status(204).end();
  });

  return router;
}
