import { entryFlags, type LogItem } from '@smidgen/core';
import { SPACE } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Inline } from '../../components';

export function FlagBadges({ item }: { item: LogItem }): ReactElement | null {
  const flags = entryFlags(item);
  if (flags.length === 0) return null;

  return (
    <Inline wrap gap="xs" style={styles.badges}>
      {flags.map(({ label, tone }) => (
        <Badge key={label} label={label} tone={tone} />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({ badges: { marginTop: SPACE.xs } });
