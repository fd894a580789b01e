import { SPACE } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Group, Text } from '../../components';
import type { Fact } from './entry-facts';

export function FactGroup({ label, facts }: { label: string; facts: Fact[] }): ReactElement {
  return (
    <Group label={label}>
      {facts.map((fact) => (
        <Column
          key={fact.label}
          accessible
          aria-label={`${fact.label}: ${fact.value}`}
          style={styles.fact}
        >
          <Text variant="hint" color="quiet">
            {fact.label}
          </Text>
          <Text weight={500}>{fact.value}</Text>
        </Column>
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({ fact: { paddingVertical: SPACE.sm } });
