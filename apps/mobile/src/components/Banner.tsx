import type { ReactElement, ReactNode } from 'react';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Inline } from './Layout';
import { Text } from './Text';
import { TONES } from './tones';
import { Touchable } from './Touchable';
import type { PressHandler } from './use-single-press';

const ICONS = {
  tint: 'information-circle-outline',
  good: 'checkmark-circle',
  caution: 'alert-circle',
  warning: 'alert-circle',
  danger: 'alert-circle',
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
  const card = (
    <Card tone={tone}>
      <Inline gap="md" align={onPress ? 'center' : 'flex-start'}>
        <Icon name={icon} size={large ? 24 : 20} color={TONES[tone].icon} />
        <Column gap="xs" fill>
          {title !== undefined && <Text variant={large ? 'cardTitle' : 'strong'}>{title}</Text>}
          {message !== undefined && (
            <Text variant={large ? 'body' : 'hint'} color={tone === 'tint' ? 'quiet' : undefined}>
              {message}
            </Text>
          )}
        </Column>
        {onPress && <Icon name={trailingIcon} />}
      </Inline>
      {children}
    </Card>
  );

  return onPress ? <Touchable onPress={onPress}>{card}</Touchable> : card;
}
