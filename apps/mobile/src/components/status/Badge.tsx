import { RADIUS, SPACE, type ColorName } from '@smidgen/theme';
import { useContext, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../basics/Icon';
import { Inline } from '../basics/Layout';
import { Text } from '../basics/Text';
import { useColors } from '../basics/theme';
import { HeroToneContext, TONES, type Tone } from '../basics/tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A pale badge would vanish into a hero of its own colour, and clash with any but sage. */
function badgeColors(tone: Tone, heroTone: Tone | null): { fill: ColorName; ink: ColorName } {
  if (tone === 'good' && heroTone === 'tint') return TONES.action;
  if (tone === heroTone || (heroTone !== null && heroTone !== 'tint'))
    return { ...TONES[tone], fill: 'card' };
  return TONES[tone];
}

export function Badge({ label, tone = 'tint', icon }: BadgeProps): ReactElement {
  const colors = useColors();
  const { fill, ink } = badgeColors(tone, useContext(HeroToneContext));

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
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    // A pill while it has one line. With more, its corners stay clear of the text.
    borderRadius: RADIUS.hero,
  },
});
