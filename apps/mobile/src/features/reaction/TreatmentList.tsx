import { stepDoneAt, type ActionDone, type Treatment } from '@smidgen/core';
import { SPACE } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Checkbox, Column, DateTimeField, Field, Group } from '../../components';
import { useNow } from '../../services/use-now';

interface TreatmentListProps {
  choices: Treatment[];
  value: ActionDone[];
  /** The time that a newly ticked treatment starts with. */
  startedAt: Date;
  onChange: (actionsDone: ActionDone[]) => void;
}

export function TreatmentList({
  choices,
  value,
  startedAt,
  onChange,
}: TreatmentListProps): ReactElement {
  const now = useNow();

  function setTime(treatment: Treatment, time: Date | null): void {
    const others = value.filter(({ actionId }) => actionId !== treatment.id);
    onChange(time ? [...others, stepDoneAt(treatment, time)] : others);
  }

  return (
    <Field label="What did you do?">
      <Group>
        {choices.map((treatment) => {
          const done = value.find(({ actionId }) => actionId === treatment.id);
          return (
            <Column key={treatment.id} style={styles.treatment}>
              <Checkbox
                label={treatment.logText}
                checked={done !== undefined}
                onChange={(checked) => setTime(treatment, checked ? startedAt : null)}
              />
              {done && (
                <DateTimeField
                  label="When"
                  mode="datetime"
                  value={new Date(done.doneAt)}
                  maximumDate={now}
                  onChange={(time) => setTime(treatment, time)}
                  style={styles.time}
                />
              )}
            </Column>
          );
        })}
      </Group>
    </Field>
  );
}

const styles = StyleSheet.create({
  treatment: { paddingVertical: SPACE.sm },
  time: { paddingVertical: SPACE.sm },
});
