import { BILLING_PLANS } from '@smidgen/core';
import { z } from 'zod';
import { withLastPaymentUndone, withPayment } from '../family/account/subscriptions';
import { parseInput } from '../http/input';
import type { Services } from '../services';
import { accountNamedIn, subscriptionText } from './accounts';

const paymentSchema = z.object({
  plan: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.enum(BILLING_PLANS, 'The plan is monthly or yearly.')),
});

export async function recordPayment(services: Services, options: unknown): Promise<string> {
  const { plan } = parseInput(paymentSchema, options);
  const { id, email } = await accountNamedIn(services, options);

  const { periodEndsAt } = await services.repositories.subscriptions.change(id, (stored) =>
    withPayment(stored, plan, services.clock.now()),
  );
  return `Recorded a ${plan} payment. ${email} is active until ${periodEndsAt}.`;
}

export async function undoPayment(services: Services, options: unknown): Promise<string> {
  const { id, email } = await accountNamedIn(services, options);
  const stored = await services.repositories.subscriptions.change(id, withLastPaymentUndone);
  return `Undid the last payment of ${email}. Subscription: ${subscriptionText(services, stored)}.`;
}
