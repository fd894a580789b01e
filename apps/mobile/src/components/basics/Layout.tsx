import { SPACE } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACE;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...rest }: ColumnProps): ReactElement {
  const layout = { gap: gap && SPACE[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, fill && { flex: 1 }, style]} {...rest} />;
}

interface InlineProps extends ColumnProps {
  wrap?: boolean;
}

export function Inline({ wrap, style, ...rest }: InlineProps): ReactElement {
  const row: FlexStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column gap="sm" align="center" style={[row, style]} {...rest} />;
}
