import { knownWeek, latestDose, type PatientRow } from '@smidgen/core';
import { stepOf } from '../steps';
import type { Assessment } from './assess-patient';
import type { CurrentChart } from './current-charts';

function lastDoseTime({ chart, now }: CurrentChart): PatientRow['lastDose'] {
  const dose = latestDose(chart.entries, now);
  if (!dose) return null;
  return { deviceTime: dose.deviceTime, day: dose.day, utcOffsetMinutes: dose.utcOffsetMinutes };
}

export function patientRow(current: CurrentChart, { standing, needs }: Assessment): PatientRow {
  const { link, chart, now } = current;
  return {
    linkId: link.id,
    name: link.name,
    birthDate: link.birthDate,
    timeZone: link.timeZone,
    needs,
    step: stepOf(link.plan),
    lastDose: lastDoseTime(current),
    ...knownWeek(chart, standing, now),
  };
}
