import { zodResolver } from '@hookform/resolvers/zod';
import { emergencyNumberFor, emergencyNumberSchema } from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button, FormTextField, Row, SaveButton, Sheet, showRefusal } from '../../components';
import { useEmergencyNumber } from '../../hooks/use-emergency-number';
import { useServices } from '../../services/context';
import { useActions } from '../../store';

const formSchema = z.object({ number: emergencyNumberSchema });

export function EmergencyNumberRow(): ReactElement {
  const number = useEmergencyNumber();
  const [editing, setEditing] = useState(false);

  return (
    <>
      <Row
        icon="call-outline"
        tone="danger"
        title="Emergency number"
        subtitle={number}
        onPress={() => setEditing(true)}
      />
      {editing && <EmergencyNumberSheet onClose={() => setEditing(false)} />}
    </>
  );
}

function EmergencyNumberSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { locale, haptics } = useServices();
  const { setPreferences } = useActions();
  const current = useEmergencyNumber();
  const regional = emergencyNumberFor(locale.region);
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { number: current } });

  async function save(emergencyNumber: string | null): Promise<void> {
    const outcome = await setPreferences({ emergencyNumber });
    if (!outcome.ok) return showRefusal(form, outcome);
    haptics.success();
    onClose();
  }

  const submit = form.handleSubmit(({ number }) => save(number));

  return (
    <Sheet
      visible
      title="Emergency number"
      message="The Reaction Guide calls this number for an ambulance. It doesn’t follow your location, so change it when you travel."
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
      {current !== regional && (
        <Button
          label={`Use ${regional}, from this phone’s region`}
          variant="text"
          onPress={() => save(null)}
        />
      )}
    </Sheet>
  );
}
