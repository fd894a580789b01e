import { SPACE } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Group, Inline, Text } from '../../components';
import type { Fact } from './entry-facts';

export function FactGroup({ label, facts }: { label: string; facts: Fact[] }): ReactElement {
  return (
    <Group label={label}>
      {facts.map((fact) => (
        <Inline
          key={fact.label}
          accessible
          aria-label={`${fact.label}: ${fact.value}`}
          align="baseline"
          style={styles.fact}
        >
          <Text variant="hint" color="quiet" style={styles.label}>
            {fact.label}
          </Text>
          <Text weight={500} align="right" style={styles.value}>
            {fact.value}
          </Text>
        </Inline>
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  fact: { paddingVertical: SPACE.md },
  label: { maxWidth: '45%' },
  value: { flex: 1 },
});
