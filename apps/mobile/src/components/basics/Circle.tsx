import { useContext, type ReactElement, type ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { useColors } from './theme';
import { HeroToneContext, TONES, type Tone } from './tones';

export const ROW_CIRCLE_SIZE = 36;

interface CircleProps {
  tone?: Tone;
  size?: number;
}

export function Circle({
  tone = 'tint',
  size = ROW_CIRCLE_SIZE,
  children,
}: CircleProps & { children: ReactNode }): ReactElement {
  // It would vanish into a hero of its own colour.
  const fill = tone === useContext(HeroToneContext) ? 'card' : TONES[tone].fill;
  const backgroundColor = useColors()[fill];
  const circle = { width: size, height: size, borderRadius: size / 2, backgroundColor };
  return (
    <Column align="center" justify="center" style={circle}>
      {children}
    </Column>
  );
}

export function IconCircle({
  icon,
  tone = 'tint',
  size = ROW_CIRCLE_SIZE,
}: CircleProps & { icon: IconName }): ReactElement {
  return (
    <Circle tone={tone} size={size}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={TONES[tone].icon} />
    </Circle>
  );
}

export function NumberCircle({ number, tone }: { number: number; tone: Tone }): ReactElement {
  return (
    <Circle tone={tone}>
      <Text variant="strong" color={TONES[tone].icon} maxFontSizeMultiplier={1.3}>
        {number}
      </Text>
    </Circle>
  );
}
