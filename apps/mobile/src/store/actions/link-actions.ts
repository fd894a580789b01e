import {
  accessAt,
  type LinkAnswers,
  type LinkPreview,
  type Patient,
  type RecordList,
} from '@smidgen/core';
import { parseRecordList, recordsToStore } from '../../sync/merge';
import { DONE, type Outcome } from '../outcome';
import { patientIn } from '../root-state';
import type { Session } from '../session';
import { whileSignedIn } from '../sign-in';
import type { StoreContext } from '../store-context';
import { LOCKED, NO_SUCH_PATIENT } from './record-actions';

/** These need the server, which alone can start or end a link with a clinic. */
export interface LinkActions {
  previewLinkCode: (code: string) => Promise<Outcome<LinkPreview>>;
  /** Adds the patient too, if they are new. */
  redeemLinkCode: (
    code: string,
    patient: Patient,
    answers?: LinkAnswers,
  ) => Promise<Outcome<{ clinicName: string }>>;
  /** Ends the link that the screens show now, and never a newer one. */
  unlink: (patientId: string) => Promise<Outcome>;
}

export function createLinkActions(context: StoreContext): LinkActions {
  return {
    previewLinkCode: (code) =>
      whileSignedIn<LinkPreview>(context, async ({ server }) => {
        const preview = await server.previewLinkCode(code);
        return { ok: true, ...preview };
      }),

    redeemLinkCode: (code, patient, answers) =>
      whileSignedIn<{ clinicName: string }>(context, async (session) => {
        const now = context.services.clock.now();
        if (accessAt(session.storage.subscription, now).locked) return LOCKED;
        const { clinicName, ...list } = await session.server.redeemLinkCode({
          code,
          patient,
          ...answers,
        });
        await receive(session, patient.id, list);
        return { ok: true, clinicName };
      }),

    unlink: (patientId) =>
      whileSignedIn(context, async (session) => {
        const plan = patientIn(context.state.getState(), patientId)?.chart.clinicPlan;
        if (!plan) return NO_SUCH_PATIENT;
        try {
          const list = await session.server.unlink(patientId, plan.linkId);
          await receive(session, patientId, list);
          return DONE;
        } catch (error) {
          // The link may not be what this phone shows, and a sync finds out.
          session.requestSync();
          throw error;
        }
      }),
  };
}

function receive(session: Session, patientId: string, list: RecordList): Promise<void> {
  const { storage } = session;
  return session.write(async () => {
    const { records, isComplete } = parseRecordList(list);
    if (!isComplete) await storage.markNeedsUpdate();
    const changed = recordsToStore(records, storage);
    if (changed.length > 0) await storage.forPatient(patientId).save(changed);
    session.requestSync();
  });
}
