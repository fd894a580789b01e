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
          wrap
          justify="space-between"
          style={styles.fact}
        >
          <Text variant="hint" color="quiet">
            {fact.label}
          </Text>
          <Text weight={500}>{fact.value}</Text>
        </Inline>
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({ fact: { rowGap: 0, paddingVertical: SPACE.md } });
