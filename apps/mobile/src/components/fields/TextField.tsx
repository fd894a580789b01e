import { SPACE, TARGET } from '@smidgen/theme';
import {
  useContext,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { Pressable, TextInput, View, useWindowDimensions, type TextInputProps } from 'react-native';
import { Field, RowField, useBoxStyles, type InputFieldProps } from './Field';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../basics/Text';
import { SchemeContext, themedStyles, typeStyle, useColors } from '../basics/theme';

const CHARACTER_WIDTH = 11;
const FEWEST_CHARACTERS_IN_ROW = 8;

export interface TextFieldProps extends InputFieldProps, Omit<TextInputProps, 'style' | 'onFocus'> {
  /** For a field under a row that already names it. Screen readers still hear the label. */
  hideLabel?: boolean;
  unit?: string;
  /** Hides what is typed, with a button that shows it. */
  password?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  asRow,
  hideLabel,
  unit,
  password,
  onBlur,
  ref,
  ...input
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const boxStyles = useBoxStyles();
  const colors = useColors();
  const scheme = useContext(SchemeContext);
  const { fontScale } = useWindowDimensions();
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current);
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  // In a row the box grows with its text, so that no digit of an amount scrolls out of sight.
  const characters = Math.max(FEWEST_CHARACTERS_IN_ROW, `${input.value ?? ''}${unit ?? ''}`.length);
  const width = characters * CHARACTER_WIDTH * fontScale + SPACE.xxl;
  const rowBox = { width, flexShrink: 1, minHeight: TARGET.least };

  // Beside a unit the input itself is too narrow for a thumb, so the whole box takes the tap.
  const box = (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={[
        boxStyles.box,
        asRow && rowBox,
        focused && boxStyles.active,
        Boolean(error) && boxStyles.invalid,
      ]}
    >
      <TextInput
        ref={inputRef}
        aria-label={label}
        accessibilityHint={error ?? hint ?? unit}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.quiet}
        cursorColor={colors.action}
        keyboardAppearance={scheme}
        secureTextEntry={password && !revealed}
        autoCapitalize={password ? 'none' : 'sentences'}
        autoCorrect={!password}
        // On iOS this also gives a number pad its Done button.
        returnKeyType={input.multiline ? undefined : 'done'}
        // iOS keeps the caret above the keyboard only in a field that grows rather than scrolls.
        scrollEnabled={!input.multiline}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, input.multiline && styles.multiline]}
        {...input}
      />
      {unit !== undefined && (
        <Text color="quiet" style={styles.unit}>
          {unit}
        </Text>
      )}
      {password && (
        <View style={styles.eye}>
          <IconButton
            bare
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? 'Hide password' : 'Show password'}
            onPress={() => setRevealed(!revealed)}
          />
        </View>
      )}
    </Pressable>
  );

  const field = { label, hint, error };
  if (asRow) return <RowField {...field} trailing={box} />;
  return (
    <Field {...field} label={hideLabel ? undefined : label}>
      {box}
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    ...typeStyle('body'),
    // A line height pushes a single line off centre on iOS.
    lineHeight: undefined,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACE.md,
    color: colors.text,
    // The box around the input shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: TARGET.button * 1.5, textAlignVertical: 'top' },
  unit: { flexShrink: 0 },
  eye: { marginRight: -SPACE.sm },
}));
