import { firstName, type Patient } from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet, useToast } from '../../components';
import { useServices } from '../../services/context';
import { useActions, type Outcome } from '../../store';

interface Offer {
  code: string;
  patient: Patient;
  clinicName: string;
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
    if (preview.ok) setOffer({ code, patient, clinicName: preview.clinicName });
    else onFinish(preview);
  }

  async function accept(accepted: Offer): Promise<void> {
    const outcome = await redeemLinkCode(accepted.code, accepted.patient);
    // With no field at fault it was the connection, and the sheet stays for another try.
    if (!outcome.ok && !outcome.field) return setOffer({ ...accepted, error: outcome.message });

    setOffer(null);
    if (outcome.ok) {
      haptics.success();
      toast(`Linked to ${outcome.clinicName}`);
    }
    onFinish(outcome);
  }

  const sheet = offer && (
    <ConfirmSheet
      visible
      title={`Link to ${offer.clinicName}?`}
      message={`This clinic will set ${firstName(offer.patient.name)}’s plan, and can read the whole log of doses and reactions. You can unlink at any time.`}
      confirmLabel="Yes, this is our clinic"
      error={offer.error}
      onConfirm={() => accept(offer)}
      onClose={() => setOffer(null)}
    />
  );

  return { begin, sheet };
}
