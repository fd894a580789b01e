import type { ReactElement, ReactNode } from 'react';
import { useAnnouncement } from '../basics/accessibility';
import { Card } from '../cards/Card';
import { Icon, type IconName } from '../basics/Icon';
import { Column, Inline } from '../basics/Layout';
import { Text } from '../basics/Text';
import { useIconsFit } from '../basics/text-room';
import { TONES } from '../basics/tones';
import { useDelayTouches } from '../buttons/touch-guard';
import { Touchable } from '../buttons/Touchable';
import type { PressHandler } from '../buttons/use-single-press';

const ICONS = {
  tint: 'information-circle-outline',
  good: 'checkmark-circle',
  caution: 'alert-circle',
  warning: 'alert-circle',
  danger: 'alert-circle',
  clinic: 'business',
} satisfies Record<string, IconName>;

interface BannerProps {
  tone?: keyof typeof ICONS;
  icon?: IconName;
  title?: string;
  message?: string;
  /** For the banner that is the point of its screen. */
  large?: boolean;
  /** Makes the whole banner a button. */
  onPress?: PressHandler;
  trailingIcon?: IconName;
  /** Buttons, under the text. */
  children?: ReactNode;
}

export function Banner({
  tone = 'tint',
  icon = ICONS[tone],
  title,
  message,
  large,
  onPress,
  trailingIcon = 'chevron-forward',
  children,
}: BannerProps): ReactElement {
  // A banner can arrive at any moment, and pushes down whatever is below it.
  useDelayTouches();
  const iconFits = useIconsFit();

  const card = (
    <Card tone={tone}>
      <Inline gap="md" align={onPress ? 'center' : 'flex-start'}>
        {iconFits && <Icon name={icon} size={large ? 24 : 20} color={TONES[tone].icon} />}
        <Column gap="xs" fill>
          {title !== undefined && <Text variant={large ? 'cardTitle' : 'strong'}>{title}</Text>}
          {message !== undefined && (
            <Text
              variant={large ? 'body' : 'hint'}
              color={title === undefined ? undefined : 'text'}
            >
              {message}
            </Text>
          )}
        </Column>
        {onPress && <Icon name={trailingIcon} />}
      </Inline>
      {children}
    </Card>
  );

  return onPress ? (
    <Touchable purpose={title} onPress={onPress}>
      {card}
    </Touchable>
  ) : (
    card
  );
}

/** Why a save or a request failed. It draws nothing without a message. */
export function ErrorNotice({ message }: { message?: string | null }): ReactElement | null {
  useAnnouncement(message);
  return message ? <Banner tone="warning" message={message} /> : null;
}
