import { accessAt, type LinkPreview, type Patient, type ServerRecord } from '@smidgen/core';
import { newsAmong } from '../../sync/merge';
import { DONE, type Outcome } from '../outcome';
import type { Session } from '../session';
import { whileSignedIn } from '../sign-in';
import type { StoreContext } from '../store-context';
import { LOCKED, NO_SUCH_PATIENT } from './record-actions';

/** These need the server, which alone can start or end a link with a clinic. */
export interface LinkActions {
  previewLinkCode: (code: string) => Promise<Outcome<LinkPreview>>;
  /** Adds the patient too, if they are new. */
  redeemLinkCode: (code: string, patient: Patient) => Promise<Outcome<LinkPreview>>;
  /** Ends the link that the screens show now, and never a newer one. */
  unlink: (patientId: string) => Promise<Outcome>;
}

export function createLinkActions(context: StoreContext): LinkActions {
  return {
    previewLinkCode: (code) =>
      whileSignedIn<LinkPreview>(context, async ({ server }) => {
        const { clinicName } = await server.previewLinkCode(code);
        return { ok: true, clinicName };
      }),

    redeemLinkCode: (code, patient) =>
      whileSignedIn<LinkPreview>(context, async (session) => {
        const now = context.services.clock.now();
        if (accessAt(session.folder.subscription, now).locked) return LOCKED;
        const { clinicName, records } = await session.server.redeemLinkCode({ code, patient });
        await receive(session, patient.id, records);
        return { ok: true, clinicName };
      }),

    unlink: (patientId) =>
      whileSignedIn(context, async (session) => {
        const { patients } = context.state.getState();
        const plan = patients.find(({ chart }) => chart.patient.id === patientId)?.chart.clinicPlan;
        if (!plan) return NO_SUCH_PATIENT;
        try {
          const { records } = await session.server.unlink(patientId, plan.linkId);
          await receive(session, patientId, records);
          return DONE;
        } catch (error) {
          // The link may not be what this phone shows, and a sync finds out.
          session.announceChange();
          throw error;
        }
      }),
  };
}

function receive(session: Session, patientId: string, records: ServerRecord[]): Promise<void> {
  const { folder } = session;
  return session.write(async () => {
    const news = newsAmong(records, folder);
    if (news.length > 0) await folder.fileOf(patientId).save(news);
    session.announceChange();
  });
}
