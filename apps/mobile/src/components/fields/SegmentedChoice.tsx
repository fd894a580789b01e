import { RADIUS, SPACE, TARGET, type ColorName } from '@smidgen/theme';
import { useState, type ReactElement } from 'react';
import { View, type LayoutRectangle, type ViewProps } from 'react-native';
import { Text } from '../basics/Text';
import { useTextWidth } from '../basics/text-room';
import { themedStyles, useColors } from '../basics/theme';
import { Touchable } from '../buttons/Touchable';
import type { ChoiceProps } from './ChoiceList';
import { Field } from './Field';

const SELECTED_LOOKS = {
  plain: { fill: 'card', edge: 'outline', text: 'text' },
  caution: { fill: 'caution', edge: 'caution', text: 'onAction' },
  danger: { fill: 'emergency', edge: 'emergency', text: 'onAction' },
} satisfies Record<string, Record<string, ColorName>>;

interface SegmentLook {
  label: string;
  /** Its colour while it is selected. */
  tone?: keyof typeof SELECTED_LOOKS;
  accessibilityLabel?: string;
}

interface SegmentedChoiceProps<Value> extends ChoiceProps<Value> {
  options: readonly (SegmentLook & { value: Value })[];
  /** Names the choice for screen readers when it shows no label. */
  accessibilityLabel?: string;
}

/** A few short options of equal width. If a label doesn't fit, they form two columns or one. */
export function SegmentedChoice<Value>({
  options,
  value,
  onChange,
  accessibilityLabel,
  ...field
}: SegmentedChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  const [mostColumns, setMostColumns] = useState(Infinity);
  const columns = Math.min(options.length, mostColumns);

  function checkFit(index: number, { x, width }: LayoutRectangle): void {
    const wasPushedToNextLine = width > 0 && x === 0 && index % columns !== 0;
    if (wasPushedToNextLine) setMostColumns(columns > 2 && columns % 2 === 0 ? 2 : 1);
  }

  return (
    <Field {...field}>
      <View
        role="radiogroup"
        aria-label={accessibilityLabel ?? field.label}
        style={[styles.track, styles.wrapping]}
      >
        {options.map(({ value: optionValue, ...look }, index) => (
          <Segment
            key={look.label}
            {...look}
            selected={optionValue === value}
            onPress={() => onChange(optionValue)}
            onLayout={({ nativeEvent }) => checkFit(index, nativeEvent.layout)}
            style={{ flexGrow: 1, minWidth: `${Math.floor(99 / columns)}%` }}
          />
        ))}
      </View>
    </Field>
  );
}

interface NoYesProps {
  /** Screen readers say it with each answer. */
  question: string;
  /** Undefined until it is answered. */
  value: boolean | undefined;
  onChange: (isYes: boolean) => unknown;
}

/** The compact answer to a safety question, for a row's `trailing`. Yes is amber. */
export function NoYes({ question, value, onChange }: NoYesProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={question} style={useStyles().track}>
      <Segment
        label="No"
        accessibilityLabel={`No: ${question}`}
        selected={value === false}
        onPress={() => onChange(false)}
      />
      <Segment
        label="Yes"
        accessibilityLabel={`Yes: ${question}`}
        tone="caution"
        selected={value === true}
        onPress={() => onChange(true)}
      />
    </View>
  );
}

interface SegmentProps extends SegmentLook, Pick<ViewProps, 'onLayout' | 'style'> {
  selected: boolean;
  onPress: () => unknown;
}

function Segment({
  label,
  tone = 'plain',
  accessibilityLabel = label,
  selected,
  onPress,
  onLayout,
  style,
}: SegmentProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const minWidth = useTextWidth(TARGET.least + SPACE.xs);
  const { fill, edge, text } = SELECTED_LOOKS[tone];

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      onLayout={onLayout}
      style={[styles.segment, { minWidth }, style]}
    >
      <View
        style={[
          styles.face,
          selected && { backgroundColor: colors[fill], borderColor: colors[edge] },
        ]}
      >
        <Text
          variant="choice"
          weight={selected ? 600 : 500}
          color={selected ? text : 'text'}
          align="center"
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS.control,
    backgroundColor: colors.neutralFill,
  },
  wrapping: { flexWrap: 'wrap' },
  segment: {
    maxWidth: '100%',
    minHeight: TARGET.least,
    padding: RADIUS.control - RADIUS.inner,
  },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACE.xs,
    borderRadius: RADIUS.inner,
    borderWidth: 1,
    borderColor: colors.neutralFill,
  },
}));
