import { changePasswordSchema, deleteAccountSchema } from '@smidgen/core';
import { Router } from 'express';
import { parseInput } from '../../http/input';
import { createAuthenticator } from '../account/authenticate';
import { acceptDisclaimer, changePassword, deleteAccount, readAccount } from '../account/accounts';
import type { Services } from '../../services';
import { limitFailures, type Attempt } from '../../auth/throttle';

export function createAccountRouter(services: Services): Router {
  const authenticate = createAuthenticator(services);
  const router = Router();

  router.get('/account', async (request, response) => {
    const { accountId } = await authenticate(request);
    response.json(await readAccount(services, accountId));
  });

  router.post('/account/accept-disclaimer', async (request, response) => {
    const { accountId } = await authenticate(request);
    response.json(await acceptDisclaimer(services, accountId));
  });

  router.post('/account/change-password', async (request, response) => {
    const caller = await authenticate(request);
    const change = parseInput(changePasswordSchema, request.body);
    const attempt: Attempt = {
      action: 'confirm-password',
      account: caller.accountId,
      ip: request.ip,
    };
    await limitFailures(services, attempt, () => changePassword(services, caller, change));
    response.status(204).end();
  });

  router.delete('/account', async (request, response) => {
    const { accountId } = await authenticate(request);
    const { password } = parseInput(deleteAccountSchema, request.body);
    const attempt: Attempt = { action: 'confirm-password', account: accountId, ip: request.ip };
    await limitFailures(services, attempt, () => deleteAccount(services, accountId, password));
    response.status(204).end();
  });

  return router;
}
