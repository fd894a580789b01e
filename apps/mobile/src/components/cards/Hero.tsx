import { HILLS, RADIUS, SPACE } from '@smidgen/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Art } from '../art/Art';
import { Column, Inline } from '../basics/Layout';
import { useFitsAcross } from '../basics/text-room';
import { useColors } from '../basics/theme';
import { HeroToneContext, TONES, type Tone } from '../basics/tones';

interface HeroProps extends ViewProps {
  /** Sage, unless it is amber (`caution`) for a changed dose or blue for the `clinic`. */
  tone?: Exclude<Tone, 'plain' | 'action'>;
}

/** The one card that leads a screen. Its text keeps the page's colours in every tone. */
export function Hero({ tone = 'tint', style, ...rest }: HeroProps): ReactElement {
  const backgroundColor = useColors()[TONES[tone].fill];
  return (
    <HeroToneContext value={tone}>
      <View style={[styles.hero, { backgroundColor }, style]} {...rest} />
    </HeroToneContext>
  );
}

// With less room than this, the text would break after almost every word.
const NARROWEST_TEXT = 136;
const PICTURE_AND_MARGINS_WIDTH = 180;

/** Lines of text, with a picture at their right unless large text needs its room. */
export function TextBesidePicture({
  picture,
  children,
}: {
  picture: ReactNode;
  children: ReactNode;
}): ReactElement {
  const fitsBeside = useFitsAcross(NARROWEST_TEXT, PICTURE_AND_MARGINS_WIDTH);
  return (
    <Inline gap="md">
      <Column gap="xs" fill>
        {children}
      </Column>
      {fitsBeside && picture}
    </Inline>
  );
}

interface HillsHeroProps {
  /** Square at the top, for a screen's `header`. */
  edgeToEdge?: boolean;
  /** Shows only the hilltops. There is room for one short line. */
  low?: boolean;
  children: ReactNode;
}

/** A hero with its text in the sky above the hills. */
export function HillsHero({ edgeToEdge, low, children }: HillsHeroProps): ReactElement {
  const fitsBeside = useFitsAcross(NARROWEST_TEXT, PICTURE_AND_MARGINS_WIDTH);
  const textPlace = fitsBeside ? styles.besideSprout : styles.aboveSprout;
  return (
    <Hero style={[styles.landscape, edgeToEdge && styles.squareTop]}>
      <View style={[styles.hills, low && styles.hilltops]}>
        <Art drawing={HILLS} width="100%" />
      </View>
      <Column gap="xs" style={low ? styles.overHilltops : textPlace}>
        {children}
      </Column>
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACE.md, padding: SPACE.lg, borderRadius: RADIUS.hero },
  landscape: { padding: 0, overflow: 'hidden' },
  squareTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  hills: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  // Percentages are of the width, as the drawing is, so the text clears the sprout and the slope.
  besideSprout: { padding: SPACE.gutter, paddingRight: '33%', paddingBottom: '28%' },
  aboveSprout: { padding: SPACE.gutter, paddingBottom: '40%' },
  hilltops: { marginBottom: '-12%' },
  overHilltops: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.xs, paddingBottom: '13%' },
});
