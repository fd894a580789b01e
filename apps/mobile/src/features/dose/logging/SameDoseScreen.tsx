import { addNote, saveEntries, takenAmounts, type Dose } from '@smidgen/core';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button, SaveButton, Screen } from '../../../components';
import { patientHref } from '../../../hooks/patient-routes';
import { useShortName } from '../../../hooks/use-short-name';
import { useFormats } from '../../../services/use-formats';
import { useNow } from '../../../services/use-now';
import type { Decide } from '../../../store';
import { useDoseDraft } from '../dose-draft';
import { ResultCard } from '../ResultCard';

function whoLogged({ author, authorName }: Dose): string {
  return author === 'clinic' ? 'The clinic' : (authorName ?? 'Another phone');
}

/** Takes the place of an open form when someone else's entry for the same day arrives. */
export function SameDoseScreen({ dose }: { dose: Dose }): ReactElement {
  const { chart, form, saveAndLeave } = useDoseDraft();
  const router = useRouter();
  const formats = useFormats();
  const name = useShortName();
  const when = formats.ago(dose.deviceTime, useNow());
  const [error, setError] = useState<string | null>(null);

  async function keepOneEntry(): Promise<void> {
    const note = form.getValues('note').trim();
    const keepNote: Decide = (fresh, context) =>
      note === '' ? saveEntries() : addNote(fresh, { entryId: dose.id, note }, context);
    const outcome = await saveAndLeave(keepNote, `${name}’s dose is logged once`);
    if (!outcome.ok) setError(outcome.message);
  }

  const footer = (
    <>
      <SaveButton label="It was the same dose" error={error} onPress={keepOneEntry} />
      <Button
        label="A second dose was given"
        variant="tint"
        onPress={() => router.replace(patientHref(chart.patient.id, 'extra-dose'))}
      />
    </>
  );

  return (
    <Screen title="The same dose?" subtitle={name} footer={footer}>
      <ResultCard
        tone="caution"
        icon="people"
        title={`${whoLogged(dose)} has logged a dose`}
        message={`${formats.foods(takenAmounts(dose))}, given ${when}. Don’t give another.\n\nIs that the one you were logging, or did ${name} have a second?`}
      />
    </Screen>
  );
}
