import {
  activeTreatment,
  byTime,
  currentDoseAdvice,
  dayOf,
  doseGate,
  type Entry,
  type PatientChart,
  type ServerRecord,
} from '@smidgen/core';
import type { Phone } from './phone';

// The clinic's orders are worked out here from the server's records, without the product's rules.

/** A reduced dose is rounded to the nearest tenth of a mg. */
const ROUNDING_MG = 0.051;

type LoggedEntry = Entry & { serverTime: string };

function logOf(patientId: string, records: ServerRecord[]): LoggedEntry[] {
  return records
    .filter(({ record }) => record.type === 'entry' && record.data.patientId === patientId)
    .map(({ record, serverTime }) => ({ ...record.data, serverTime }))
    .filter(({ removedAt }) => removedAt === null)
    .sort(byTime);
}

/** The most that the last lower dose can allow, if every dose since has counted toward it. */
function orderedPercent(log: LoggedEntry[]): number {
  const order = log.findLast(
    ({ kind, author }) => kind === 'link' || (kind === 'lower_dose' && author === 'clinic'),
  );
  if (order?.kind !== 'lower_dose') return 100;

  const percents = order.stages.flatMap((stage) =>
    Array(stage.doseCount).fill(stage.percentOfDose),
  );
  // An edit can move an earlier dose to after the order.
  const mayBeLater = (it) => it.serverTime >= order.serverTime || it.editedAt !== null;
  const dosesSince = log.filter((it) => it.kind === 'dose' && mayBeLater(it));
  return Math.max(...[...percents, 100].slice(0, dosesSince.length + 1));
}

function orderNotToDose(log: LoggedEntry[], now: Date): string | null {
  const today = dayOf(now);
  const last = log.findLast(({ kind }) => ['pause', 'resume', 'unlink'].includes(kind));
  if (last?.kind === 'pause' && (!last.resumesOn || last.resumesOn > today)) return 'a pause';

  const isOfficeDose = (it) => it.kind === 'dose' && it.author === 'clinic' && it.day === today;
  return log.some(isOfficeDose) ? 'a dose at the clinic' : null;
}

function* checkChart(chart: PatientChart, log: LoggedEntry[], now: Date): Generator<string> {
  const reason = orderNotToDose(log, now);
  if (reason && doseGate(chart, now).kind === 'open') yield `offers a dose in spite of ${reason}`;

  const { protocol, stepId } = chart.clinicPlan;
  const { foods } = protocol.steps.find(({ id }) => id === stepId);
  for (const { food, mg } of currentDoseAdvice(chart, activeTreatment(chart), now).amounts) {
    const plannedMg = foods.find(({ id }) => id === food.id)?.plannedMg ?? 0;
    const orderedMg = (plannedMg * orderedPercent(log)) / 100;
    if (mg > orderedMg + ROUNDING_MG)
      yield `advises ${mg} mg of ${food.name} where ${orderedMg} mg was ordered`;
  }
}

/** Once synced, no phone advises more than the clinic's order. */
export function* checkAdvice(phone: Phone, records: ServerRecord[]): Generator<string> {
  for (const chart of phone.charts.filter(({ clinicPlan }) => clinicPlan?.unlinkedAt === null)) {
    for (const problem of checkChart(chart, logOf(chart.patient.id, records), phone.now())) {
      yield `${phone.name} ${problem}, for patient ${chart.patient.id}`;
    }
  }
}
