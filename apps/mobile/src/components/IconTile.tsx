import { TARGET } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { useColors } from './theme';
import { TONES, type Tone } from './tones';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon,
  tone = 'tint',
  size = TARGET.least,
}: IconTileProps): ReactElement {
  const colors = useColors();
  const tile = {
    width: size,
    height: size,
    borderRadius: size * 0.28,
    backgroundColor: colors[TONES[tone].fill],
  };
  return (
    <Column align="center" justify="center" style={tile}>
      <Icon name={icon} size={size / 2} color={TONES[tone].icon} />
    </Column>
  );
}
