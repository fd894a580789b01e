import { firstName, type Patient } from '@smidgen/core';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet, Row, useToast } from '../../components';
import { useActions } from '../../store';

interface UnlinkRowProps {
  patient: Patient;
  clinicName: string;
}

export function UnlinkRow({ patient, clinicName }: UnlinkRowProps): ReactElement {
  const router = useRouter();
  const toast = useToast();
  const { unlink } = useActions();
  const [asking, setAsking] = useState(false);
  const [error, setError] = useState<string | null>(null);

  function close(): void {
    setAsking(false);
    setError(null);
  }

  async function confirm(): Promise<void> {
    const outcome = await unlink(patient.id);
    if (!outcome.ok) return setError(outcome.message);
    close();
    toast(`Unlinked from ${clinicName}`);
    router.navigate(`/patients/${patient.id}/choose-plan`);
  }

  return (
    <>
      <Row
        icon="unlink-outline"
        title="Unlink from the clinic"
        subtitle="They stop seeing the log"
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        title={`Unlink from ${clinicName}?`}
        message={`They will no longer see ${firstName(patient.name)}’s log or set the plan. You keep the history and the Reaction Guide, and choose a new plan before the next dose. Linking again takes a new code.`}
        confirmLabel="Unlink"
        error={error}
        onConfirm={confirm}
        onClose={close}
      />
    </>
  );
}
