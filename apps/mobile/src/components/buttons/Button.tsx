import { RADIUS, SPACE, TARGET, type ColorName, type TypeVariant } from '@smidgen/theme';
import { Children, useContext, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '../basics/Icon';
import { Inline } from '../basics/Layout';
import { Text } from '../basics/Text';
import { useIconsFit } from '../basics/text-room';
import { themedStyles, useColors } from '../basics/theme';
import { TextColorContext } from '../basics/tones';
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
  tint: { fill: 'tint', ink: 'action' },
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

// A label as short as "Log dose" leaves room for its icon at any text size.
const SHORT_LABEL_LENGTH = 10;

interface ButtonProps {
  label: string;
  /** While the promise that it returns is unsettled, the button is busy and ignores taps. */
  onPress: PressHandler;
  variant?: Variant;
  size?: keyof typeof SIZES;
  icon?: IconName;
  busy?: boolean;
  /** Takes a touch from its first moment on screen. The emergency call must. */
  immediate?: boolean;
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
  immediate,
  accessibilityLabel = label,
  accessibilityHint,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const inheritedColor = useContext(TextColorContext);
  const iconFits = useIconsFit() || label.length <= SHORT_LABEL_LENGTH;
  const { press, running } = useSinglePress(busy ? undefined : onPress);
  const { fill, ink = inheritedColor, lifts } = VARIANTS[variant];
  const { minHeight, type, iconSize } = SIZES[size];
  const isBusy = busy || running;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      accessibilityHint={accessibilityHint}
      purpose={`${label} ${accessibilityLabel}`}
      immediate={immediate}
      onPress={press}
      style={[
        styles.button,
        { minHeight, backgroundColor: fill && colors[fill] },
        lifts && styles.lifted,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {!isBusy && iconFits && icon && <Icon name={icon} size={iconSize} color={ink} />}
      <Text variant={type} color={ink} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons side by side. They stack when their labels don't fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Inline wrap>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </Inline>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  cell: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
  lifted: { boxShadow: `0 2px 5px ${colors.shadow}` },
}));
