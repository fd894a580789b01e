import type {
  ClinicLowerDose,
  ClinicStepChange,
  FollowUpDone,
  HoldRelease,
  Instant,
  NewStaffNote,
  PatientContact,
  PauseOrder,
  ResumeOrder,
  VisitPlan,
  VisitRecord,
  VisitUndo,
} from '@smidgen/core';
import { PATIENTS } from './patients';
import { thenReload } from './query-client';
import { send } from './request';

/** What staff can order for a patient, by its path. */
export interface Orders {
  visits: VisitRecord;
  'undo-visit': VisitUndo;
  'next-visit': VisitPlan;
  step: ClinicStepChange;
  'lower-dose': ClinicLowerDose;
  pause: PauseOrder;
  resume: ResumeOrder;
  'release-hold': HoldRelease;
}

interface PatientActions extends Orders {
  reviews: { reviewKeys: string[]; staffNote: NewStaffNote | null };
  'staff-notes': NewStaffNote;
  'follow-up-done': FollowUpDone;
}

/** Every try at saving one form has the same `requestId`, so that the server saves it once. */
export async function actOnPatient<Action extends keyof PatientActions>(
  linkId: string,
  action: Action,
  body: PatientActions[Action],
  requestId?: string,
  lastOrderAt?: Instant | null,
): Promise<void> {
  const saving = send('POST', `/patients/${linkId}/${action}`, { ...body, requestId, lastOrderAt });
  await thenReload(saving, [PATIENTS]);
}

export async function saveContact(linkId: string, contact: PatientContact): Promise<void> {
  await thenReload(send('PUT', `/patients/${linkId}/contact`, contact), [PATIENTS]);
}
