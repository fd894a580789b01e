import { SPACE, TARGET } from '@smidgen/theme';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconCircle, ROW_CIRCLE_SIZE } from '../basics/Circle';
import { Icon, type IconName } from '../basics/Icon';
import { Column, Inline } from '../basics/Layout';
import { Hint, Text } from '../basics/Text';
import { NARROWEST_ROW_TEXT, useIconsFit, useTextWidth } from '../basics/text-room';
import type { Tone } from '../basics/tones';
import { Touchable } from '../buttons/Touchable';
import type { PressHandler } from '../buttons/use-single-press';

export interface RowProps {
  title: string;
  subtitle?: string;
  /** Left out where large text needs its room. */
  icon?: IconName;
  /** The colour of the icon's circle. */
  tone?: Tone;
  /** In place of the icon's circle. */
  leading?: ReactNode;
  /** Text at the right. */
  value?: string;
  /** Quiet text at the right, while there is no value. */
  placeholder?: string;
  /** In place of the chevron. It is outside the row's button, so it can be a control. */
  trailing?: ReactNode;
  onPress?: PressHandler;
  /** For a row that opens something beneath itself. */
  expanded?: boolean;
  /** In place of the chevron that points on, for a row that unfolds more rows. */
  chevron?: IconName;
  accessibilityLabel?: string;
  /** More lines, under the subtitle. */
  children?: ReactNode;
}

export function Row({
  title,
  subtitle,
  icon,
  tone,
  leading: ownLeading,
  value,
  placeholder,
  trailing,
  onPress,
  expanded,
  chevron = 'chevron-forward',
  accessibilityLabel,
  children,
}: RowProps): ReactElement {
  const textWidth = useTextWidth(NARROWEST_ROW_TEXT);
  const iconFits = useIconsFit();
  const leading = ownLeading ?? (iconFits && icon && <IconCircle icon={icon} tone={tone} />);
  const leadingWidth = leading ? ROW_CIRCLE_SIZE + SPACE.md : 0;
  const mainStyle = [styles.main, styles.flexible, { flexBasis: leadingWidth + textWidth }];
  const valueText = value || placeholder;

  const content = (
    <>
      {leading}
      <View style={[styles.wrapping, styles.texts]}>
        <Column style={[styles.flexible, { flexBasis: textWidth }]}>
          <Text variant="strong">{title}</Text>
          {Boolean(subtitle) && <Hint>{subtitle}</Hint>}
          {children}
        </Column>
        {Boolean(valueText) && <Text color={value ? undefined : 'quiet'}>{valueText}</Text>}
      </View>
    </>
  );

  return (
    <View style={[styles.wrapping, styles.row]}>
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          aria-valuetext={accessibilityLabel && valueText}
          aria-expanded={expanded}
          purpose={title}
          onPress={onPress}
          style={mainStyle}
        >
          {content}
          {!trailing && <Icon name={expanded ? 'chevron-up' : chevron} size={18} color="quiet" />}
        </Touchable>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {Boolean(trailing) && <Inline style={styles.trailing}>{trailing}</Inline>}
    </View>
  );
}

interface ExpandingRowProps extends Omit<RowProps, 'onPress' | 'expanded' | 'trailing'> {
  startExpanded?: boolean;
}

/** A row that shows its children beneath it once it is tapped, such as an optional note's field. */
export function ExpandingRow({
  startExpanded = false,
  children,
  ...row
}: ExpandingRowProps): ReactElement {
  const [expanded, setExpanded] = useState(startExpanded);
  return (
    <View>
      <Row {...row} expanded={expanded} onPress={() => setExpanded(!expanded)} />
      {expanded && <View style={styles.expansion}>{children}</View>}
    </View>
  );
}

const FACT_LABEL_WIDTH = 64;

/** A short label, with its text in a column beside it. */
export function FactRow({ label, text }: { label: string; text: string }): ReactElement {
  const textWidth = useTextWidth(NARROWEST_ROW_TEXT);
  const labelWidth = useTextWidth(FACT_LABEL_WIDTH);
  return (
    <View accessible style={[styles.wrapping, styles.fact]}>
      <Text variant="strong" style={{ minWidth: labelWidth }}>
        {label}
      </Text>
      <Text style={[styles.flexible, { flexBasis: textWidth }]}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
  texts: { flex: 1 },
  main: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: TARGET.button,
    paddingVertical: SPACE.md,
  },
  flexible: { flexGrow: 1, flexShrink: 1 },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.md },
  trailing: { maxWidth: '100%', paddingVertical: SPACE.sm },
  expansion: { gap: SPACE.md, paddingBottom: SPACE.lg },
  fact: { alignItems: 'flex-start', paddingVertical: SPACE.md },
});
