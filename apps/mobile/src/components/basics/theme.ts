import { COLORS, TYPE } from '@smidgen/theme';
import type { ColorScheme, Colors, FontWeight, TypeVariant } from '@smidgen/theme';
import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

export const SchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return COLORS[useContext(SchemeContext)];
}

/** Builds a style sheet once for each scheme, and returns the hook that picks the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets = { light: build(COLORS.light), dark: build(COLORS.dark) };
  return function useStyles() {
    return sheets[useContext(SchemeContext)];
  };
}

const FONT_FAMILIES: Record<FontWeight, string> = {
  400: 'WorkSans_400Regular',
  500: 'WorkSans_500Medium',
  600: 'WorkSans_600SemiBold',
  700: 'WorkSans_700Bold',
};

export function typeStyle(variant: TypeVariant, weight?: FontWeight): TextStyle {
  const type = TYPE[variant];
  return {
    fontFamily: FONT_FAMILIES[weight ?? type.weight],
    fontSize: type.size,
    lineHeight: type.line,
    // With its usual digits, Work Sans tucks the point of 0.1 in so far that it reads as 01.
    fontVariant: ['tabular-nums'],
  };
}
