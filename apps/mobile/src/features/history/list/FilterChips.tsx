import { LOG_FILTERS, LOG_FILTER_LABELS, type LogFilter } from '@smidgen/core';
import { SPACE } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, Inline } from '../../../components';

interface FilterChipsProps {
  value: LogFilter;
  onChange: (filter: LogFilter) => void;
}

export function FilterChips({ value, onChange }: FilterChipsProps): ReactElement {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.edgeToEdge}>
      <Inline role="radiogroup" aria-label="Type of entry" style={styles.chips}>
        {LOG_FILTERS.map((filter) => (
          <Chip
            key={filter}
            role="radio"
            label={LOG_FILTER_LABELS[filter]}
            selected={filter === value}
            onPress={() => onChange(filter)}
          />
        ))}
      </Inline>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -SPACE.gutter },
  chips: { paddingHorizontal: SPACE.gutter },
});
