import {
  LIMITS,
  accessAt,
  nextRevision,
  ownRecordSchema,
  patientIdOf,
  recordMissedDays,
  refuse,
  savesWhileLocked,
  type Change,
  type Chart,
  type Decision,
  type Moment,
} from '@smidgen/core';
import type { StoredRecord } from '../disk/stored-record';
import { DONE, type Outcome } from '../outcome';
import type { Session } from '../session';
import { whileSignedIn } from '../sign-in';
import type { StoreContext } from '../store-context';

export type Decide = (chart: Chart, moment: Moment) => Decision;

export interface RecordActions {
  /** Decides on the freshest chart and saves, with no other write in between. */
  record: (patientId: string, decide: Decide) => Promise<Outcome>;
  /** The patient, with whatever else they start with. */
  addPatient: (changes: Change[]) => Promise<Outcome>;
  deletePatient: (patientId: string) => Promise<Outcome>;
  /** Also brings all that depends on the time up to now, the lock included. */
  recordMissedDays: () => Promise<Outcome>;
}

export const LOCKED = refuse('Logging is locked until your subscription is active.');
export const NO_SUCH_PATIENT = refuse('This patient is no longer on this phone.');
const TOO_MANY_PATIENTS = refuse(`An account holds at most ${LIMITS.patientsPerAccount} patients.`);

export function createRecordActions(context: StoreContext): RecordActions {
  const { clock, newId } = context.services;

  function write(task: (session: Session, now: Date) => Promise<Outcome>): Promise<Outcome> {
    return whileSignedIn(context, (session) => session.write(() => task(session, clock.now())));
  }

  return {
    record: (patientId, decide) =>
      write(async (session, now) => {
        const chart = await session.chartOf(patientId, now);
        if (!chart) return NO_SUCH_PATIENT;
        return carryOut(session, patientId, decide(chart, { now, newId }), now);
      }),

    addPatient: (changes) =>
      write(async (session, now) => {
        const patient = changes.find((change) => change.type === 'patient')?.data;
        if (!patient) return NO_SUCH_PATIENT;
        const { patients } = context.state.getState();
        if (patients.length >= LIMITS.patientsPerAccount) return TOO_MANY_PATIENTS;
        return carryOut(session, patient.id, { ok: true, changes }, now);
      }),

    deletePatient: (patientId) =>
      write(async (session) => {
        await session.folder.markDeleted(patientId, 'pending');
        session.announceChange();
        return DONE;
      }),

    recordMissedDays: () =>
      write(async (session, now) => {
        for (const patientId of session.folder.files.keys()) {
          const chart = await session.chartOf(patientId, now);
          // A day that could not be read is not a day without a dose.
          if (!chart || session.damage === 'refetching') continue;
          await carryOut(session, patientId, recordMissedDays(chart, now), now);
        }
        return DONE;
      }),
  };
}

async function carryOut(
  session: Session,
  patientId: string,
  decision: Decision,
  now: Date,
): Promise<Outcome> {
  if (!decision.ok) return decision;
  const { changes } = decision;
  if (changes.length === 0) return DONE;

  const { folder } = session;
  if (folder.isDeleted(patientId)) return NO_SUCH_PATIENT;
  if (accessAt(folder.subscription, now).locked && !changes.every(savesWhileLocked)) return LOCKED;

  const file = folder.fileOf(patientId);
  const records: StoredRecord[] = [];
  for (const change of changes) {
    const earlier = file.find(change);
    const revision = nextRevision(earlier?.record.revision, now);
    // One record that breaks its schema would make its whole page unreadable at the next start.
    const { data: record, error } = ownRecordSchema.safeParse({ ...change, revision });
    if (error) return refuse(error.issues.map(({ message }) => message).join(' '));
    if (patientIdOf(record) !== patientId) return NO_SUCH_PATIENT;

    const serverTime = earlier?.serverTime ?? null;
    records.push({ record, syncState: 'pending', serverTime, refusal: null });
  }

  await file.save(records);
  session.announceChange();
  return DONE;
}
