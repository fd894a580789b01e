import { RADIUS, SPACE, TARGET, type ColorName, type TypeVariant } from '@smidgen/theme';
import { useContext, type ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { themedStyles, useColors } from './theme';
import { InkContext } from './tones';
import { Touchable } from './Touchable';
import { useSinglePress, type PressHandler } from './use-single-press';

type Variant =
  | 'primary'
  | 'tint'
  | 'card'
  | 'text'
  | 'quiet'
  | 'quietOnTint'
  | 'danger'
  | 'dangerTint'
  | 'dangerText';

/** Without `ink`, the label takes the colour of the card around the button. */
const VARIANTS: Record<Variant, { fill?: ColorName; ink?: ColorName; lifts?: boolean }> = {
  primary: { fill: 'action', ink: 'onAction', lifts: true },
  tint: { fill: 'tint', ink: 'text' },
  card: { fill: 'card' },
  text: { ink: 'action' },
  quiet: { fill: 'tint', ink: 'quiet' },
  quietOnTint: { fill: 'card', ink: 'quiet' },
  danger: { fill: 'emergency', ink: 'onAction', lifts: true },
  dangerTint: { fill: 'dangerFill', ink: 'danger' },
  dangerText: { ink: 'danger' },
};

const SIZES = {
  small: { minHeight: TARGET.least, type: 'strong', iconSize: 18 },
  regular: { minHeight: TARGET.button, type: 'strong', iconSize: 20 },
  guide: { minHeight: TARGET.guide, type: 'strong', iconSize: 22 },
  emergency: { minHeight: TARGET.emergency, type: 'title', iconSize: 28 },
} satisfies Record<string, { minHeight: number; type: TypeVariant; iconSize: number }>;

interface ButtonProps {
  label: string;
  /** While the promise that it returns is unsettled, the button is busy and ignores taps. */
  onPress: PressHandler;
  variant?: Variant;
  size?: keyof typeof SIZES;
  icon?: IconName;
  busy?: boolean;
  accessibilityLabel?: string;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  busy = false,
  accessibilityLabel = label,
  accessibilityHint,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const surroundingInk = useContext(InkContext);
  const { press, running } = useSinglePress(busy ? undefined : onPress);
  const { fill, ink = surroundingInk, lifts } = VARIANTS[variant];
  const { minHeight, type, iconSize } = SIZES[size];
  const isBusy = busy || running;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      accessibilityHint={accessibilityHint}
      onPress={press}
      style={[
        styles.button,
        { minHeight, backgroundColor: fill && colors[fill] },
        lifts && styles.lifted,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {!isBusy && icon && <Icon name={icon} size={iconSize} color={ink} />}
      <Text variant={type} color={ink} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  lifted: { boxShadow: `0 3px 6px ${colors.shadow}` },
}));
