import { removeReminder, saveReminder, type Refusal, type Reminder } from '@smidgen/core';
import { lightFormat } from 'date-fns/lightFormat';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button, DateTimeField, SaveButton } from '../../components';
import { useSaveOnce } from '../../hooks/use-save-once';
import type { Outcome } from '../../store';

const SUGGESTED_TIME = '18:00';
// The picker needs a whole date. On this one no zone moves its clocks, so every time exists.
const PICKER_DAY = '2026-01-10';

interface ReminderFormProps {
  /** Left out for a new reminder. */
  reminder?: Reminder;
  onDone?: () => void;
}

export function ReminderForm({ reminder, onDone }: ReminderFormProps): ReactElement {
  const { save } = useSaveOnce();
  const [timeOfDay, setTimeOfDay] = useState(reminder?.timeOfDay ?? SUGGESTED_TIME);
  const [refusal, setRefusal] = useState<Refusal | null>(null);

  function finish(outcome: Outcome): void {
    if (outcome.ok) onDone?.();
    else setRefusal(outcome);
  }

  async function saveTime(): Promise<void> {
    const input = { id: reminder?.id, timeOfDay, enabled: true };
    finish(await save((chart, moment) => saveReminder(chart, input, moment), 'Reminder saved'));
  }

  async function remove(id: string): Promise<void> {
    finish(await save((chart, moment) => removeReminder(chart, id, moment), 'Reminder deleted'));
  }

  function pick(time: Date): void {
    setTimeOfDay(lightFormat(time, 'HH:mm'));
    setRefusal(null);
  }

  return (
    <>
      <DateTimeField
        mode="time"
        label="Time"
        hint="A mealtime works well, a few hours before bed."
        value={new Date(`${PICKER_DAY}T${timeOfDay}`)}
        onChange={pick}
        // Android's picker is a dialog that would cover the form, so there it waits for a tap.
        startOpen={Platform.OS === 'ios'}
        error={refusal?.field && refusal.message}
      />
      <SaveButton
        label="Save reminder"
        error={refusal?.field ? null : refusal?.message}
        onPress={saveTime}
      />
      {reminder && (
        <Button variant="dangerText" label="Delete reminder" onPress={() => remove(reminder.id)} />
      )}
    </>
  );
}
