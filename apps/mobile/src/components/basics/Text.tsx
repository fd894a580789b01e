import { TYPE, type ColorName, type FontWeight, type TypeVariant } from '@smidgen/theme';
import { createContext, useContext, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { keepTogether } from './keep-together';
import { LARGEST_TEXT_SCALE, LargestTextScaleContext } from './text-room';
import { typeStyle, useColors } from './theme';
import { TextColorContext } from './tones';

interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
}

const OuterTextContext = createContext<{ variant: TypeVariant; color: ColorName } | null>(null);

/** As in the systems' own type, larger text grows less with the text size setting. */
function largestScale(size: number): number {
  if (size >= TYPE.title.size) return 1.5;
  return size > TYPE.body.size ? 1.8 : LARGEST_TEXT_SCALE;
}

/** Inside another `Text`, it keeps that one's variant and colour unless given its own. */
export function Text({
  variant: ownVariant,
  color: ownColor,
  weight,
  align,
  style,
  children,
  ...rest
}: TextProps): ReactElement {
  const colors = useColors();
  const outerText = useContext(OuterTextContext);
  const cardColor = useContext(TextColorContext);
  const largestScaleHere = useContext(LargestTextScaleContext);
  const variant = ownVariant ?? outerText?.variant ?? 'body';
  const color = ownColor ?? outerText?.color ?? cardColor;
  // Android squeezes the whole line to a nested text's line height, and iOS can shrink a text
  // that has one far more than it needs to fit.
  const dropsLineHeight = outerText !== null || rest.adjustsFontSizeToFit;

  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(largestScale(TYPE[variant].size), largestScaleHere)}
      // As in iOS's own labels, so that a last word is not left alone on its line.
      lineBreakStrategyIOS="standard"
      style={[
        styles.text,
        typeStyle(variant, weight),
        dropsLineHeight && styles.noLineHeight,
        variant === 'groupLabel' && styles.capitals,
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...rest}
    >
      <OuterTextContext value={{ variant, color }}>
        {typeof children === 'string' ? keepTogether(children) : children}
      </OuterTextContext>
    </NativeText>
  );
}

/** Small, quiet text, such as the line under a title. */
export function Hint(props: TextProps): ReactElement {
  return <Text variant="hint" color="quiet" {...props} />;
}

/** The centred note at the foot of a screen or a sheet. */
export function FinePrint(props: TextProps): ReactElement {
  return <Text variant="fine" color="quiet" align="center" {...props} />;
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0 },
  noLineHeight: { lineHeight: undefined },
  capitals: { textTransform: 'uppercase', letterSpacing: 0.5 },
});
