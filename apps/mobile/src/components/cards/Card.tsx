import { RADIUS, SPACE } from '@smidgen/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Inline } from '../basics/Layout';
import { useColors } from '../basics/theme';
import { HeroToneContext, TextColorContext, TONES, type Tone } from '../basics/tones';

interface CardProps extends ViewProps {
  tone?: Tone;
}

/** Text and icons inside it take the tone's colour. */
export function Card({ tone = 'plain', style, ...rest }: CardProps): ReactElement {
  const colors = useColors();
  const { fill, ink } = TONES[tone];
  const edge = tone === 'plain' ? 'hairline' : fill;
  const surface = { backgroundColor: colors[fill], borderColor: colors[edge] };

  return (
    <TextColorContext value={ink}>
      <HeroToneContext value={null}>
        <View style={[styles.card, surface, style]} {...rest} />
      </HeroToneContext>
    </TextColorContext>
  );
}

/** A strip of the page's colour inside a card, which sets one line apart. */
export function Inset({ children }: { children: ReactNode }): ReactElement {
  return (
    <Inline wrap style={[styles.inset, { backgroundColor: useColors().page }]}>
      {children}
    </Inline>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.lg, gap: SPACE.md, borderRadius: RADIUS.card, borderWidth: 1 },
  inset: { padding: SPACE.sm, borderRadius: RADIUS.inner },
});
