import { COLORS, MARK } from '@smidgen/theme';
import type { ReactElement } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';

/** The same in both schemes, like the app's icon. */
export function Logo({ size }: { size: number }): ReactElement {
  const { action, onAction } = COLORS.light;
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${MARK.size} ${MARK.size}`}>
      <Rect width={MARK.size} height={MARK.size} rx={MARK.cornerRadius} fill={action} />
      {MARK.dots.map((dot) => (
        <Circle key={dot.r} {...dot} fill={onAction} />
      ))}
    </Svg>
  );
}
