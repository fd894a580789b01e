import { randomUUID } from 'node:crypto';
import { TZDate } from '@date-fns/tz';
import {
  activePause,
  firstName,
  instantOf,
  RECORD_FORMAT,
  TIER_LEVELS,
  type ClinicChart,
  type ClinicPlan,
  type Entry,
  type ServerRecord,
  type Unlinked,
  type RecordContent,
} from '@smidgen/core';
import { subMilliseconds } from 'date-fns';
import { ApiError, notFound } from '../../errors';
import type { Caller } from '../account/authenticate';
import type { AccountLinks } from '../../db/repositories';
import type { Services } from '../../services';
import { writeAsServer } from '../sync/write-as-server';
import { findLinkChart, serverEntryBase } from './server-chart';

function unlinkEntryId(plan: ClinicPlan): string {
  return `unlink-${plan.linkId}`;
}

/** Two siblings' plans may use one id for different medicines, which one account cannot hold. */
function withNewMedicationIds(original: ClinicPlan): ClinicPlan {
  const plan = structuredClone(original);
  const actions = TIER_LEVELS.flatMap((level) => plan.actionPlan?.tiers[level].actions ?? []);
  for (const medication of plan.medications) {
    const tiedActions = actions.filter(({ medicationId }) => medicationId === medication.id);
    medication.id = randomUUID();
    for (const action of tiedActions) action.medicationId = medication.id;
  }
  return plan;
}

/**
 * Of several medicines of one kind, the guide uses a clinic's first but a family's newest. So the
 * first in the list gets the latest `createdAt`, and the guide names the same one as before.
 */
function handOverMedications({ medications, patientId }: ClinicPlan, now: Date): RecordContent[] {
  return medications.map((medication, index) => {
    const createdAt = instantOf(subMilliseconds(now, index));
    return { type: 'medication', data: { ...medication, patientId, createdAt, removedAt: null } };
  });
}

/** The clinic loses its access. The family keeps the log, and all that the Reaction Guide shows. */
export async function endLink(
  account: AccountLinks,
  chart: ClinicChart,
  author: Entry['author'],
  now: Date,
): Promise<ServerRecord[]> {
  const plan = { ...withNewMedicationIds(chart.clinicPlan), unlinkedAt: instantOf(now) };
  const entry: Entry = {
    ...serverEntryBase(chart, author, now),
    id: unlinkEntryId(plan),
    kind: 'unlink',
    clinicName: plan.clinic.name,
    wasPaused: activePause(chart, now) !== null,
  };
  const changes: RecordContent[] = [
    { type: 'clinicPlan', data: plan },
    { type: 'entry', data: entry },
    ...handOverMedications(plan, now),
  ];

  await account.endLink(plan.linkId, entry);
  return writeAsServer(account, changes, now);
}

function linkedAgain({ patient, clinicPlan }: ClinicChart): ApiError {
  const message = `${firstName(patient.name)} has a newer link, to ${clinicPlan.clinic.name}, so nothing was unlinked. Look at the plan first.`;
  return new ApiError(409, 'linked_again', message);
}

export function unlinkAsFamily(
  { repositories, clock }: Services,
  { accountId, timeZone }: Caller,
  { patientId, linkId }: Pick<ClinicPlan, 'patientId' | 'linkId'>,
): Promise<Unlinked> {
  return repositories.links.withLock(accountId, async (account) => {
    const chart = await findLinkChart(account, patientId);
    if (!chart) throw notFound('This patient is not linked to a clinic.');

    const plan = chart.clinicPlan;
    if (plan.unlinkedAt === null) {
      if (plan.linkId !== linkId) throw linkedAgain(chart);
      const now = new TZDate(clock.now(), timeZone);
      return { format: RECORD_FORMAT, records: await endLink(account, chart, 'family', now) };
    }

    // The phone lost the reply to its first try, or the clinic was quicker.
    const medicationIds = plan.medications.map(({ id }) => id);
    const { records } = await account.find([patientId, unlinkEntryId(plan), ...medicationIds]);
    return { format: RECORD_FORMAT, records };
  });
}
