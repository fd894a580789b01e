import { SPACE, TARGET } from '@smidgen/theme';
import { useContext, useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Field, useBoxStyles, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { SchemeContext, themedStyles, typeStyle, useColors } from './theme';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'onFocus'> {
  label: string;
  unit?: string;
  /** Hides what is typed, with a button that shows it. */
  password?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  style,
  unit,
  password,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const boxStyles = useBoxStyles();
  const colors = useColors();
  const scheme = useContext(SchemeContext);
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);

  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <View
        style={[boxStyles.box, focused && boxStyles.active, Boolean(error) && boxStyles.invalid]}
      >
        <TextInput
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
      </View>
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
