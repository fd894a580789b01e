import Ionicons from '@expo/vector-icons/Ionicons';
import type { ColorName } from '@smidgen/theme';
import { useContext, type ReactElement } from 'react';
import { useColors } from './theme';
import { TextColorContext } from './tones';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Screen readers skip it, so the text or control around it must carry the meaning. */
export function Icon({ name, size = 20, color }: IconProps): ReactElement {
  const colors = useColors();
  const ink = useContext(TextColorContext);
  return <Ionicons aria-hidden name={name} size={size} color={colors[color ?? ink]} />;
}
