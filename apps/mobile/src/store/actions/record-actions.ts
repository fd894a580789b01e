import {
  LIMITS,
  TOO_MANY,
  accessAt,
  correctClockAheadEntries,
  joinReactions,
  nextRevision,
  ownRecordSchema,
  patientIdOf,
  recordKey,
  recordMissedDays,
  refuse,
  restoreLostDose,
  restoreUpDose,
  savesWhileLocked,
  undoCrossedStepChange,
  type Change,
  type PatientChart,
  type Decision,
  type RuleContext,
  type ServerTimes,
  type SyncRecord,
} from '@smidgen/core';
import { asEdited, asNew } from '../../storage/edited-record';
import type { Bucket, StoredRecord } from '../../storage/stored-record';
import { DONE, type Outcome } from '../outcome';
import type { Session } from '../session';
import { whileSignedIn } from '../sign-in';
import type { StoreContext } from '../store-context';

/** `openedOn` holds the versions that a form was filled in from. Without it, the latest are edited. */
type FormDecision = Decision & { openedOn?: Bucket[] };

export type Decide = (chart: PatientChart, context: RuleContext) => FormDecision;

export interface RecordActions {
  /** Decides on the freshest chart and saves, with no other write in between. */
  record: (patientId: string, decide: Decide) => Promise<Outcome>;
  /** The patient, with whatever else they start with. */
  addPatient: (changes: Change[]) => Promise<Outcome>;
  deletePatient: (patientId: string) => Promise<Outcome>;
  /** Makes the app's own changes to the log, such as Missed days, and applies any lock that is due. */
  updateLog: () => Promise<Outcome>;
}

export const LOCKED = refuse('Logging is locked until your subscription is active.');
export const NO_SUCH_PATIENT = refuse('This patient is no longer on this phone.');
const READ_ONLY = refuse('Update Smidgen to change this. It was saved in a newer format.');
const TOO_LARGE = refuse('With another phone’s changes, this is more than an entry can hold.');

export function createRecordActions(context: StoreContext): RecordActions {
  const { clock, locale, newId } = context.services;

  function write(task: (session: Session, now: Date) => Promise<Outcome>): Promise<Outcome> {
    return whileSignedIn(context, (session) => session.write(() => task(session, clock.now())));
  }

  function ruleContext({ storage }: Session, now: Date): RuleContext {
    return { now, newId, authorName: storage.phoneName || undefined, timeZone: locale.timeZone };
  }

  return {
    record: (patientId, decide) =>
      write(async (session, now) => {
        const chart = await session.chartOf(patientId, now);
        if (!chart) return NO_SUCH_PATIENT;
        return saveDecision(session, patientId, decide(chart, ruleContext(session, now)), now);
      }),

    addPatient: (changes) =>
      write(async (session, now) => {
        const patient = changes.find((change) => change.type === 'patient')?.data;
        if (!patient) return NO_SUCH_PATIENT;
        const { patients } = context.state.getState();
        if (patients.length >= LIMITS.patientsPerAccount) return refuse(TOO_MANY.patients);
        return saveDecision(session, patient.id, { ok: true, changes }, now);
      }),

    deletePatient: (patientId) =>
      write(async (session) => {
        await session.storage.markDeleted(patientId, 'pending');
        session.requestSync();
        return DONE;
      }),

    updateLog: () =>
      write(async (session, now) => {
        // A day whose records could not be read may have had a dose.
        if (session.recovery === 'refetching' || session.storage.needsUpdate()) return DONE;
        for (const patientId of session.storage.patients.keys()) {
          await bringLogUpToDate(session, patientId, ruleContext(session, now));
        }
        return DONE;
      }),
  };
}

/** Mends the doses first, since one that moves or comes back can leave or fill a Missed day. */
async function bringLogUpToDate(
  session: Session,
  patientId: string,
  context: RuleContext,
): Promise<void> {
  const { storage } = session;
  const { now } = context;
  const serverTimes: ServerTimes = {
    atLastSync: storage.progress.serverTime,
    atArrivalOf: (data) =>
      storage.forPatient(patientId).find({ type: 'entry', data })?.serverTime ?? null,
  };

  async function save(decide: (chart: PatientChart) => Decision): Promise<void> {
    const chart = await session.chartOf(patientId, now);
    if (chart) await saveDecision(session, patientId, decide(chart), now);
  }

  await save((chart) => correctClockAheadEntries(chart, serverTimes, now));
  await save(restoreLostDose);
  await save(restoreUpDose);
  await save((chart) => undoCrossedStepChange(chart, context));
  await save((chart) => joinReactions(chart, now));
  await save((chart) => recordMissedDays(chart, now));
}

function findIn(buckets: Bucket[], change: Change): SyncRecord | undefined {
  const key = recordKey(change);
  return buckets.find((bucket) => bucket.has(key))?.get(key)?.record;
}

async function saveDecision(
  session: Session,
  patientId: string,
  decision: FormDecision,
  now: Date,
): Promise<Outcome> {
  if (!decision.ok) return decision;
  const { changes, openedOn = [] } = decision;
  if (changes.length === 0) return DONE;

  const { storage } = session;
  if (storage.isDeleted(patientId)) return NO_SUCH_PATIENT;
  if (accessAt(storage.subscription, now).locked && !changes.every(savesWhileLocked)) return LOCKED;

  const patientStorage = storage.forPatient(patientId);
  const records: StoredRecord[] = [];
  for (const change of changes) {
    const earlier = patientStorage.find(change);
    if (earlier?.isReadOnly) return READ_ONLY;
    const revision = nextRevision(earlier?.record.revision, now);
    // One record that breaks its schema would make its whole bucket unreadable at the next start.
    const { data: record, error } = ownRecordSchema.safeParse({ ...change, revision });
    if (error) return refuse(error.issues.map(({ message }) => message).join(' '));
    if (patientIdOf(record) !== patientId) return NO_SUCH_PATIENT;

    const stored = earlier ? asEdited(record, earlier, findIn(openedOn, change)) : asNew(record);
    if (!stored) return TOO_LARGE;
    records.push(stored);
  }

  await patientStorage.save(records);
  session.requestSync();
  return DONE;
}
