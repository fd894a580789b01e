import { hash } from 'node:crypto';
import {
  INVALID_ORDER,
  lastOrderTime,
  patientAuditDetail,
  type AuditAction,
  type DecideOrder,
  type Instant,
  type PatientChart,
} from '@smidgen/core';
import { ApiError } from '../../errors';
import { writeAsServer } from '../../family/sync/write-as-server';
import { audit } from '../audit';
import type { StaffContext } from '../context';
import { withLockedPatient } from './change-patient';

export interface OrderRequest {
  /** The same for every try at saving one form. */
  requestId: string;
  /** The time of the last order that the page showed, or null if none. Left out, it is not checked. */
  lastOrderAt?: Instant | null;
}

interface Order<Input> extends OrderRequest {
  action: AuditAction;
  input: Input;
  decide: DecideOrder<Input>;
}

/** For a form that was changed and sent again, when only the reply to its first try was lost. */
function savedBeforeChange(): ApiError {
  const message =
    'Your first try was saved after all, without what you changed since. Close this and check the log.';
  return new ApiError(409, 'already_saved', message);
}

/** An order replaces an earlier one of its kind, so it must never follow one that staff did not see. */
function checkLastOrderWasSeen(chart: PatientChart, lastOrderAt?: Instant | null): void {
  if (lastOrderAt === undefined || (lastOrderTime(chart) ?? '') <= (lastOrderAt ?? '')) return;
  const message =
    'Someone else gave an order for this patient after you opened the page, so yours was not saved. Check the log, then try again.';
  throw new ApiError(409, 'newer_order', message);
}

function numberedIds(prefix: string): () => string {
  let count = 0;
  return () => {
    count += 1;
    return `${prefix}-${count}`;
  };
}

/** An order's entries get ids made from its request and its input, so a retry finds them. */
export function placeOrder<Input>(
  context: StaffContext,
  linkId: string,
  { action, requestId, lastOrderAt, input, decide }: Order<Input>,
): Promise<void> {
  const idPrefix = `${requestId}-${hash('sha256', JSON.stringify(input)).slice(0, 12)}`;

  return withLockedPatient(context, linkId, async ({ transaction, account, chart, now }) => {
    const earlierTry = chart.entries.find(({ id }) => id.startsWith(`${requestId}-`));
    if (earlierTry?.id.startsWith(idPrefix)) return;
    if (earlierTry) throw savedBeforeChange();

    const authorName = context.staff.name;
    const decision = decide(chart, input, { now, newId: numberedIds(idPrefix), authorName });
    if (!decision.ok) {
      const { code, message, field } = decision;
      throw new ApiError(code === INVALID_ORDER ? 400 : 409, code, message, field);
    }
    checkLastOrderWasSeen(chart, lastOrderAt);

    await writeAsServer(account, decision.changes, now);
    const detail = patientAuditDetail(chart.clinicPlan, decision.changes);
    await audit(transaction, context, { action, linkId, detail });
  });
}
