import { removeReminder, saveReminder, type Refusal, type Reminder } from '@smidgen/core';
import { lightFormat } from 'date-fns/lightFormat';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button, Chip, DatePickerField, Inline, SaveButton } from '../../components';
import { useSaveEdit } from '../../hooks/use-save-once';
import type { Outcome } from '../../store';

const SUGGESTED_TIME = '18:00';
const MEALTIMES = { Breakfast: '07:30', Lunch: '12:00', Dinner: SUGGESTED_TIME };
// The picker needs a whole date. On this one no zone moves its clocks, so every time exists.
const PICKER_DAY = '2026-01-10';

interface ReminderFormProps {
  /** Left out for a new reminder. */
  reminder?: Reminder;
  onDone: () => void | Promise<void>;
}

export function ReminderForm({ reminder, onDone }: ReminderFormProps): ReactElement {
  const { save } = useSaveEdit();
  const [timeOfDay, setTimeOfDay] = useState(reminder?.timeOfDay ?? SUGGESTED_TIME);
  const [refusal, setRefusal] = useState<Refusal | null>(null);

  async function finish(outcome: Outcome): Promise<void> {
    if (outcome.ok) await onDone();
    else setRefusal(outcome);
  }

  async function saveTime(): Promise<void> {
    const input = { id: reminder?.id, timeOfDay, enabled: true };
    await finish(
      await save((chart, context) => saveReminder(chart, input, context), 'Reminder saved'),
    );
  }

  async function remove(id: string): Promise<void> {
    await finish(
      await save((chart, context) => removeReminder(chart, id, context), 'Reminder deleted'),
    );
  }

  function pick(time: string): void {
    setTimeOfDay(time);
    setRefusal(null);
  }

  return (
    <>
      {!reminder && (
        <Inline wrap role="radiogroup" aria-label="Mealtime">
          {Object.entries(MEALTIMES).map(([meal, time]) => (
            <Chip
              key={meal}
              role="radio"
              label={meal}
              selected={time === timeOfDay}
              onPress={() => pick(time)}
              style={styles.meal}
            />
          ))}
        </Inline>
      )}
      <DatePickerField
        mode="time"
        label="Time"
        hint="A mealtime works well, a few hours before bed."
        value={new Date(`${PICKER_DAY}T${timeOfDay}`)}
        onChange={(time) => pick(lightFormat(time, 'HH:mm'))}
        // Android's picker is a dialog that would cover the form, so there it waits for a tap.
        startOpen={reminder !== undefined && Platform.OS === 'ios'}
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

const styles = StyleSheet.create({ meal: { flexGrow: 1 } });
