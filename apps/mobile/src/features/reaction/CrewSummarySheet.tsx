import { crewSummary, type Chart, type OpenReaction } from '@smidgen/core';
import { SPACE } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Group, GroupLabel, Sheet, Text } from '../../components';
import { useFormats } from '../../services/use-formats';
import { useNow } from '../../services/use-now';

interface CrewSummarySheetProps {
  chart: Chart | null;
  open: OpenReaction;
  onClose: () => void;
}

export function CrewSummarySheet({ chart, open, onClose }: CrewSummarySheetProps): ReactElement {
  const sections = crewSummary(chart, open, useFormats(), useNow());

  return (
    <Sheet visible title="Read this to the crew" onClose={onClose}>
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
  );
}

const styles = StyleSheet.create({ section: { paddingVertical: SPACE.md } });
