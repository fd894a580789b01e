import { zodResolver } from '@hookform/resolvers/zod';
import { emergencyNumberSchema } from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormTextField, Row, SaveButton, Sheet, showRefusal } from '../../components';
import {
  useEmergencyNumber,
  useIsEmergencyNumberConfirmed,
} from '../../hooks/use-emergency-number';
import { useServices } from '../../services/context';
import { useActions } from '../../store';

const formSchema = z.object({ number: emergencyNumberSchema });

export function EmergencyNumberRow(): ReactElement {
  const number = useEmergencyNumber();
  const isConfirmed = useIsEmergencyNumberConfirmed();
  const [editing, setEditing] = useState(false);

  return (
    <>
      <Row
        icon="call-outline"
        tone="danger"
        title="Emergency number"
        subtitle={isConfirmed ? undefined : 'Is it right for where you live?'}
        value={number}
        onPress={() => setEditing(true)}
      />
      {editing && <EmergencyNumberSheet onClose={() => setEditing(false)} />}
    </>
  );
}

/** Saving the number, changed or not, confirms it on this phone. */
export function EmergencyNumberSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { haptics } = useServices();
  const { setPreferences } = useActions();
  const current = useEmergencyNumber();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { number: current } });

  const submit = form.handleSubmit(async ({ number }) => {
    const outcome = await setPreferences({ emergencyNumber: number });
    if (!outcome.ok) return showRefusal(form, outcome);
    haptics.success();
    onClose();
  });

  return (
    <Sheet
      visible
      title="Emergency number"
      message="The Reaction Guide calls this number for an ambulance. It doesn’t follow your location, so check it for where you live, and change it when you travel."
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="number"
        label="Number to call"
        keyboardType="phone-pad"
        selectTextOnFocus
        onSubmitEditing={() => void submit()}
      />
      <SaveButton
        label="Save number"
        error={form.formState.errors.root?.message}
        onPress={submit}
      />
    </Sheet>
  );
}
