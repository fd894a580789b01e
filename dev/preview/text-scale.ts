import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/**
 * Plays a phone's text size setting, which react-native-web lacks: it reports a `fontScale` of 1
 * and never enlarges text. Call it once, before the app is drawn.
 */
export function applyTextScale(scale: number): void {
  Dimensions.get('window').fontScale = scale;
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = scale;
  });

  for (const component of [Text, TextInput]) {
    if (!isForwardRef(component)) throw new Error('react-native-web no longer uses forwardRef.');
    const { render } = component;
    component.render = (props, ref) => render(enlarged(props, scale), ref);
  }
}

interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

function isForwardRef(component: object): component is ForwardRefComponent {
  return 'render' in component;
}

function enlarged(props: TextProps, scale: number): TextProps {
  if (props.allowFontScaling === false) return props;

  const factor = Math.min(scale, props.maxFontSizeMultiplier ?? scale);
  const { fontSize, lineHeight } = StyleSheet.flatten([props.style]);
  const larger = {
    fontSize: fontSize && fontSize * factor,
    lineHeight: lineHeight && lineHeight * factor,
  };
  return { ...props, style: [props.style, larger] };
}
