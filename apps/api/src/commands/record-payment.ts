import { BILLING_PLANS, emailSchema } from '@smidgen/core';
import { z } from 'zod';
import { SetupError } from '../errors';
import { parseInput } from '../input';
import type { Services } from '../services/services';
import { withPayment } from '../services/subscriptions';

const paymentSchema = z.object({
  email: emailSchema,
  plan: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.enum(BILLING_PLANS, 'The plan is monthly or yearly.')),
});

export async function recordPayment(
  { repositories, clock }: Services,
  options: unknown,
): Promise<string> {
  const { email, plan } = parseInput(paymentSchema, options);
  const account = await repositories.accounts.findByEmail(email);
  if (!account) throw new SetupError(`No account has the email ${email}.`);

  const { periodEndsAt } = await repositories.subscriptions.change(account.id, (stored) =>
    withPayment(stored, plan, clock.now()),
  );
  return `Recorded a ${plan} payment. ${email} is active until ${periodEndsAt}.`;
}
