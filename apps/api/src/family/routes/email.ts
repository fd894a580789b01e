import { changeEmailSchema, confirmEmailSchema } from '@smidgen/core';
import { Router } from 'express';
import type { Recipient } from '../../auth/mailed-codes';
import { limitFailures, limitTries, type Attempt } from '../../auth/throttle';
import { parseInput } from '../../http/input';
import { sendOrRefuse } from '../../mailer';
import type { Services } from '../../services';
import { readAccount } from '../account/accounts';
import { createAuthenticator } from '../account/authenticate';
import { checkEmailChange, confirmEmail, saveEmailCode } from '../account/email';

const NOT_SENT = 'The email could not be sent. Check the address, or try again later.';

export function createEmailRouter(services: Services): Router {
  const authenticate = createAuthenticator(services);
  const router = Router();

  async function mailCode(recipient: Recipient, ip: string | undefined): Promise<void> {
    await limitTries(services, { action: 'email-code', account: recipient.id, ip });
    await sendOrRefuse(services, await saveEmailCode(services, recipient), NOT_SENT);
  }

  router.post('/account/email-code', async (request, response) => {
    const { accountId } = await authenticate(request);
    await mailCode(await readAccount(services, accountId), request.ip);
    response.status(204).end();
  });

  router.post('/account/change-email', async (request, response) => {
    const { accountId } = await authenticate(request);
    const change = parseInput(changeEmailSchema, request.body);
    const attempt: Attempt = { action: 'confirm-password', account: accountId, ip: request.ip };
    await limitFailures(services, attempt, () => checkEmailChange(services, accountId, change));
    await mailCode({ id: accountId, email: change.email }, request.ip);
    response.status(204).end();
  });

  router.post('/account/confirm-email', async (request, response) => {
    const { accountId } = await authenticate(request);
    const confirmation = parseInput(confirmEmailSchema, request.body);
    response.json(await confirmEmail(services, accountId, confirmation));
  });

  return router;
}
