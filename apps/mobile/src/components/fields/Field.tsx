import { RADIUS, SPACE, TARGET } from '@smidgen/theme';
import type { ReactElement, ReactNode } from 'react';
import { Icon } from '../basics/Icon';
import { Column, Inline } from '../basics/Layout';
import { Hint, Text } from '../basics/Text';
import { themedStyles } from '../basics/theme';
import { useAnnouncement } from '../basics/accessibility';
import { Row, type RowProps } from '../cards/Row';

export interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
}

export interface InputFieldProps extends FieldProps {
  label: string;
  /** Draws it as a row of a `Group`: the label at the left, and the value at the right. */
  asRow?: boolean;
}

/** A label above an input, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="xs">
      {label !== undefined && <Text variant="label">{label}</Text>}
      {children}
      <FieldError error={error} />
      {!error && Boolean(hint) && <Hint>{hint}</Hint>}
    </Column>
  );
}

interface RowFieldProps extends FieldProps, Omit<RowProps, 'title' | 'subtitle'> {
  label: string;
}

/** A field as a row of a `Group`. Its children and its error go under the row. */
export function RowField({ label, hint, error, children, ...row }: RowFieldProps): ReactElement {
  return (
    <Column style={Boolean(error) && { paddingBottom: SPACE.md }}>
      <Row title={label} subtitle={hint} {...row} />
      {children}
      <FieldError error={error} />
    </Column>
  );
}

function FieldError({ error }: { error: string | undefined }): ReactElement | null {
  useAnnouncement(error);
  if (!error) return null;

  return (
    <Inline gap="xs" align="flex-start">
      <Icon name="alert-circle" size={18} color="warning" />
      <Text role="alert" variant="hint" weight={500} color="warning">
        {error}
      </Text>
    </Inline>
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
