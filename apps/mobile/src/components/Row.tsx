import { SPACE, TARGET } from '@smidgen/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Inline } from './Layout';
import { Text } from './Text';
import type { Tone } from './tones';
import { Touchable } from './Touchable';
import type { PressHandler } from './use-single-press';

interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** The colour of the icon's tile. */
  tone?: Tone;
  /** In place of the icon's tile. */
  leading?: ReactNode;
  /** In place of the chevron. It stands outside the row's button, so it can be a control. */
  trailing?: ReactNode;
  onPress?: PressHandler;
  accessibilityLabel?: string;
  /** More lines, under the subtitle. */
  children?: ReactNode;
}

export function Row({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  accessibilityLabel,
  children,
}: RowProps): ReactElement {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Column fill>
        <Text variant="strong">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="hint" color="quiet">
            {subtitle}
          </Text>
        )}
        {children}
      </Column>
    </>
  );

  return (
    <Inline gap="md">
      {onPress ? (
        <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.main}>
          {content}
          {!trailing && <Icon name="chevron-forward" size={18} color="quiet" />}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing}
    </Inline>
  );
}

const styles = StyleSheet.create({
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: TARGET.button,
    paddingVertical: SPACE.md,
  },
});
