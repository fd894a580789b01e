import { RADIUS, SPACE } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';
import { useColors } from './theme';
import { TONES, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'tint', icon }: BadgeProps): ReactElement {
  const colors = useColors();
  const { fill, ink } = TONES[tone];

  // The outer row keeps the badge as wide as its label inside a column.
  return (
    <Inline style={styles.row}>
      <Inline gap="xs" style={[styles.badge, { backgroundColor: colors[fill] }]}>
        {icon && <Icon name={icon} size={14} color={ink} />}
        <Text variant="fine" weight={600} color={ink}>
          {label}
        </Text>
      </Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1 },
  badge: {
    flexShrink: 1,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.badge,
  },
});
