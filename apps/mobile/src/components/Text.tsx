import { TYPE, type ColorName, type FontWeight, type TypeVariant } from '@smidgen/theme';
import { createContext, useContext, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { typeStyle, useColors } from './theme';
import { InkContext } from './tones';

interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
}

const InsideTextContext = createContext(false);

export function Text({
  variant = 'body',
  color,
  weight,
  align,
  style,
  children,
  ...rest
}: TextProps): ReactElement {
  const colors = useColors();
  const ink = useContext(InkContext);
  // Android squeezes the whole line to a nested text's line height, and iOS can shrink a text
  // that has one far more than it needs to fit.
  const dropsLineHeight = useContext(InsideTextContext) || rest.adjustsFontSizeToFit;
  // As in the systems' own type, titles grow less than body text with the text size setting.
  const largestScale = TYPE[variant].size >= TYPE.title.size ? 1.5 : 2;

  return (
    <NativeText
      maxFontSizeMultiplier={largestScale}
      style={[
        styles.text,
        typeStyle(variant, weight),
        dropsLineHeight && styles.noLineHeight,
        variant === 'groupLabel' && styles.capitals,
        { color: colors[color ?? ink], textAlign: align },
        style,
      ]}
      {...rest}
    >
      <InsideTextContext value>{children}</InsideTextContext>
    </NativeText>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0 },
  noLineHeight: { lineHeight: undefined },
  capitals: { textTransform: 'uppercase', letterSpacing: 0.5 },
});
