import {
  currentPlan,
  latestDose,
  patientNeeds,
  patientStanding,
  stepCopy,
  type Instant,
  type PatientRow,
  type PatientStanding,
  type Plan,
} from '@smidgen/core';
import type { CurrentChart } from './current-charts';
import type { Link } from './find-links';

interface Assessment {
  row: PatientRow;
  plan: Plan;
  standing: PatientStanding;
}

/** Entering the link code is a sign of life too. */
function lastHeardAt({ lastSyncAt, plan }: Link): Instant {
  return lastSyncAt && lastSyncAt > plan.linkedAt ? lastSyncAt : plan.linkedAt;
}

function lastDoseTime({ chart, now }: CurrentChart): PatientRow['lastDose'] {
  const dose = latestDose(chart.entries, now);
  if (!dose) return null;
  return { deviceTime: dose.deviceTime, day: dose.day, utcOffsetMinutes: dose.utcOffsetMinutes };
}

export function assessPatient(current: CurrentChart): Assessment {
  const { link, chart, counters, now } = current;
  const plan = currentPlan(chart);
  if (!plan) throw new Error('A live link has no plan.');

  const standing = patientStanding(chart, lastHeardAt(link), now);
  const { reviewMarks, unreviewedReactions } = link;
  const facts = {
    plan,
    standing,
    entries: chart.entries,
    counters,
    reviewMarks,
    unreviewedReactions,
  };
  const row = {
    linkId: link.id,
    name: link.name,
    birthDate: link.birthDate,
    timeZone: link.timeZone,
    needs: patientNeeds(facts, now),
    step: stepCopy(plan.step),
    today: standing.today,
    lastSevenDays: standing.lastSevenDays,
    lastDose: lastDoseTime(current),
  };
  return { row, plan, standing };
}
