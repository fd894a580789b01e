import type { ReactionAction } from '@smidgen/core';
import { SPACE } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Checkbox, Column, DatePickerField, Group } from '../../../components';
import { useNow } from '../../../services/use-now';
import type { Treatments } from './use-treatments';

interface TreatmentListProps {
  choices: ReactionAction[];
  treatments: Treatments;
}

export function TreatmentList({ choices, treatments }: TreatmentListProps): ReactElement {
  const { actionsDone, tick, setTime } = treatments;
  const now = useNow();

  return (
    <Group label="What did you do?">
      {choices.map((treatment) => {
        const done = actionsDone.find(({ actionId }) => actionId === treatment.id);
        return (
          <Column key={treatment.id} style={styles.treatment}>
            <Checkbox
              label={treatment.logText}
              value={done !== undefined}
              onChange={(checked) => tick(treatment, checked)}
            />
            {done && (
              <DatePickerField
                asRow
                label="When"
                mode="datetime"
                value={new Date(done.doneAt)}
                maximumDate={now}
                onChange={(time) => setTime(treatment, time)}
              />
            )}
          </Column>
        );
      })}
    </Group>
  );
}

const styles = StyleSheet.create({
  treatment: { paddingVertical: SPACE.xs },
});
