import { RADIUS, SPACE, type ColorName } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useColors } from './theme';
import { InkContext, TONES, type Tone } from './tones';

const EDGES: Partial<Record<Tone, ColorName>> = { plain: 'hairline', tint: 'tintEdge' };

interface CardProps extends ViewProps {
  tone?: Tone;
}

/** Text and icons inside it take the tone's colour. */
export function Card({ tone = 'plain', style, ...rest }: CardProps): ReactElement {
  const colors = useColors();
  const { fill, ink } = TONES[tone];
  const surface = { backgroundColor: colors[fill], borderColor: colors[EDGES[tone] ?? fill] };

  return (
    <InkContext value={ink}>
      <View style={[styles.card, surface, style]} {...rest} />
    </InkContext>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.lg, gap: SPACE.md, borderRadius: RADIUS.card, borderWidth: 1 },
});
