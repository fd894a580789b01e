import {
  clinicHoldLabel,
  clinicTreatment,
  countDays,
  dayOnStep,
  patientRow,
  patientStatus,
  stepReadiness,
  withWholeLog,
  type LinkedPatient,
} from '@smidgen/core';
import { ZodError } from 'zod';
import { ApiError } from '../../errors';
import { auditView } from '../audit';
import type { StaffContext } from '../context';
import { readCurrentChart } from './current-charts';
import { readFamilyPhones } from './family-phones';
import { getLink } from './find-links';
import { readColor } from './read-color';
import { readWholeLog } from '../log/read-log';
import { listFollowUps } from './staff-notes';

export async function readPatient(context: StaffContext, linkId: string): Promise<LinkedPatient> {
  const { database, clinic, clock } = context;
  const link = await getLink(database, clinic.id, linkId);
  const current = await readCurrentChart(database, link, clock.now());
  const { chart, now } = current;
  const status = patientStatus(chart, link.lastSeenAt, now);
  const { hold, pause } = status;
  const { entries } = await readWholeLog(context, link);
  const wholeChart = { ...withWholeLog(chart, entries), clinicPlan: link.plan };
  const { dosed, days } = countDays(wholeChart, now, { except: status.isUnknownOn });

  return {
    ...patientRow(current, now),
    parentName: link.parentName,
    parentPhone: link.parentPhone,
    color: await readColor(database, link),
    weightKg: link.patient.weightKg,
    plan: link.plan,
    chart,
    lastSyncAt: link.lastSyncAt,
    ...(await readFamilyPhones(database, current)),
    dayOnStep: dayOnStep(clinicTreatment(chart), now),
    readiness: stepReadiness(wholeChart, status),
    adherence: { dosedDays: dosed, totalDays: days },
    hold: hold && { label: clinicHoldLabel(hold, chart), holdKeys: hold.keys },
    pause,
    followUps: await listFollowUps(database, linkId),
  };
}

function explainUnreadable(error: unknown): never {
  if (!(error instanceof ZodError)) throw error;
  const message =
    'Part of this patient’s record can’t be read. Tell whoever runs your Smidgen server, and call the family if something can’t wait.';
  throw new ApiError(500, 'record_unreadable', message);
}

export async function viewPatient(context: StaffContext, linkId: string): Promise<LinkedPatient> {
  const patient = await readPatient(context, linkId).catch(explainUnreadable);
  await auditView(context, 'viewed_patient', linkId);
  return patient;
}
