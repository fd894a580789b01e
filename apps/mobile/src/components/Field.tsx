import { RADIUS, SPACE, TARGET } from '@smidgen/theme';
import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Icon } from './Icon';
import { Column, Inline } from './Layout';
import { Text } from './Text';
import { themedStyles } from './theme';
import { useAnnouncement } from './use-announcement';

export interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A label above an input, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error);
  return (
    <Column gap="xs" style={style}>
      {label !== undefined && <Text variant="label">{label}</Text>}
      {children}
      {Boolean(error) && (
        <Inline gap="xs" align="flex-start">
          <Icon name="alert-circle" size={18} color="warning" />
          <Text role="alert" variant="hint" weight={500} color="warning">
            {error}
          </Text>
        </Inline>
      )}
      {!error && Boolean(hint) && (
        <Text variant="hint" color="quiet">
          {hint}
        </Text>
      )}
    </Column>
  );
}

/** The outlined box that typed and picked values share. */
export const useBoxStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: TARGET.button,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  active: { borderColor: colors.action, boxShadow: `0 0 0 1px ${colors.action}` },
  invalid: { borderColor: colors.warning, boxShadow: `0 0 0 1px ${colors.warning}` },
}));
