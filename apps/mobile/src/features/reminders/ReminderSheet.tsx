import { removeReminder, saveReminder, type Refusal, type Reminder } from '@smidgen/core';
import { lightFormat } from 'date-fns/lightFormat';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button, DateTimeField, ErrorNotice, Sheet, useToast } from '../../components';
import { useServices } from '../../services/context';
import { useActions, useChart, type Decide } from '../../store';

const SUGGESTED_TIME = '18:00';
// The picker needs a whole date. On this one no zone moves its clocks, so every time exists.
const PICKER_DAY = '2026-01-10';

interface ReminderSheetProps {
  /** Left out for a new reminder. */
  reminder?: Reminder;
  onClose: () => void;
}

export function ReminderSheet({ reminder, onClose }: ReminderSheetProps): ReactElement {
  const { haptics } = useServices();
  const { record } = useActions();
  const { patient } = useChart();
  const toast = useToast();
  const [timeOfDay, setTimeOfDay] = useState(reminder?.timeOfDay ?? SUGGESTED_TIME);
  const [refusal, setRefusal] = useState<Refusal | null>(null);

  async function decideAndClose(decide: Decide, doneMessage: string): Promise<void> {
    const outcome = await record(patient.id, decide);
    if (!outcome.ok) return setRefusal(outcome);
    haptics.success();
    toast(doneMessage);
    onClose();
  }

  function save(): Promise<void> {
    const input = { id: reminder?.id, timeOfDay, enabled: true };
    return decideAndClose((chart, moment) => saveReminder(chart, input, moment), 'Reminder saved');
  }

  function remove(id: string): Promise<void> {
    return decideAndClose((chart, moment) => removeReminder(chart, id, moment), 'Reminder deleted');
  }

  function pick(time: Date): void {
    setTimeOfDay(lightFormat(time, 'HH:mm'));
    setRefusal(null);
  }

  return (
    <Sheet visible title={reminder ? 'Edit reminder' : 'New reminder'} onClose={onClose}>
      <DateTimeField
        mode="time"
        label="Time"
        hint="A mealtime works well, a few hours before bed."
        value={new Date(`${PICKER_DAY}T${timeOfDay}`)}
        onChange={pick}
        // Android's dialog would race the sheet to the top, so there it waits for a tap.
        startOpen={Platform.OS === 'ios'}
        error={refusal?.field && refusal.message}
      />
      {!refusal?.field && <ErrorNotice message={refusal?.message} />}
      <Button label="Save reminder" onPress={save} />
      {reminder && (
        <Button variant="dangerText" label="Delete reminder" onPress={() => remove(reminder.id)} />
      )}
    </Sheet>
  );
}
