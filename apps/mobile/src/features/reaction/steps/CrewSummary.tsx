import { crewSummary, type PatientChart, type OpenReaction } from '@smidgen/core';
import { SPACE } from '@smidgen/theme';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, Group, GroupLabel, Sheet, Text } from '../../../components';
import { useFormats } from '../../../services/use-formats';
import { useNow } from '../../../services/use-now';

interface CrewSummaryProps {
  chart: PatientChart | null;
  open: OpenReaction;
}

export function CrewSummary({ chart, open }: CrewSummaryProps): ReactElement {
  const [visible, setVisible] = useState(false);
  const sections = crewSummary(chart, open, useFormats(), useNow());

  return (
    <>
      <Button
        label="Summary for the ambulance crew"
        variant="tint"
        size="guide"
        icon="reader-outline"
        onPress={() => setVisible(true)}
      />
      <Sheet visible={visible} title="Read this to the crew" onClose={() => setVisible(false)}>
        <Group>
          {sections.map(({ label, lines }) => (
            <Column key={label} gap="xs" style={styles.section}>
              <GroupLabel>{label}</GroupLabel>
              {lines.map((line, index) => (
                <Text key={index} variant="large" weight={500}>
                  {line}
                </Text>
              ))}
            </Column>
          ))}
        </Group>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ section: { paddingVertical: SPACE.md } });
