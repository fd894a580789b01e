import { linkAnswersSchema, type LinkAnswers, type Patient } from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { useToast } from '../../../components';
import { useServices } from '../../../services/context';
import { useActions, type Outcome } from '../../../store';
import { LinkSheet, type LinkQuestion } from './LinkSheet';

interface Offer {
  code: string;
  patient: Patient;
  clinicName: string;
  question: LinkQuestion;
  /** What a yes to this question sends, with the yeses before it. */
  answers: LinkAnswers;
  error?: string;
}

interface ClinicLink {
  /** Looks the code up, and asks whether that is the right clinic before spending it. */
  begin: (code: string, patient: Patient) => Promise<void>;
  sheet: ReactElement | null;
}

/** `onFinish` hears of the link, or of a refusal that the form should show. */
export function useClinicLink(onFinish: (outcome: Outcome) => void): ClinicLink {
  const { haptics } = useServices();
  const toast = useToast();
  const { previewLinkCode, redeemLinkCode } = useActions();
  const [offer, setOffer] = useState<Offer | null>(null);

  async function begin(code: string, patient: Patient): Promise<void> {
    const preview = await previewLinkCode(code);
    if (!preview.ok) return onFinish(preview);

    const pause = preview.startsPaused
      ? ' Dosing at home will be paused until a dose at the clinic. If you already dose at home, call them first.'
      : '';
    const message = `This clinic will set ${patient.name}’s plan, and can read the whole log of doses and reactions. You can unlink at any time.${pause}`;
    const { clinicName } = preview;
    setOffer({ code, patient, clinicName, question: { kind: 'clinic', message }, answers: {} });
  }

  async function accept(accepted: Offer): Promise<void> {
    const outcome = await redeemLinkCode(accepted.code, accepted.patient, accepted.answers);
    if (outcome.ok) {
      haptics.success();
      toast(`Linked to ${outcome.clinicName}`);
      return finish(outcome);
    }

    const { field, message } = outcome;
    // With no field at fault it was the connection, and the sheet stays for another try.
    if (!field) return setOffer({ ...accepted, error: message });

    const kind = linkAnswersSchema.keyof().safeParse(field).data;
    if (!kind) return finish(outcome);
    const answers = { ...accepted.answers, [kind]: true };
    setOffer({ ...accepted, question: { kind, message }, answers, error: undefined });
  }

  function finish(outcome: Outcome): void {
    setOffer(null);
    onFinish(outcome);
  }

  const sheet = offer && (
    <LinkSheet {...offer} onConfirm={() => accept(offer)} onClose={() => setOffer(null)} />
  );

  return { begin, sheet };
}
