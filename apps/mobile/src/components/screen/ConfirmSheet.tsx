import type { ReactElement } from 'react';
import { Button } from '../buttons/Button';
import { ErrorNotice } from '../feedback/Banner';
import { Sheet, type SheetProps } from './Sheet';
import type { PressHandler } from '../buttons/use-single-press';

interface ConfirmSheetProps extends SheetProps {
  confirmLabel: string;
  /** The sheet stays open until the caller hides it. */
  onConfirm: PressHandler;
  cancelLabel?: string;
  destructive?: boolean;
  /** Makes Cancel the main button, where confirming is seldom right. */
  prefersCancel?: boolean;
  error?: string | null;
}

export function ConfirmSheet({
  confirmLabel,
  onConfirm,
  cancelLabel = 'Cancel',
  destructive,
  prefersCancel,
  error,
  children,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  const mainVariant = destructive ? 'danger' : 'primary';
  return (
    <Sheet {...sheet}>
      {children}
      <ErrorNotice message={error} />
      <Button
        label={confirmLabel}
        variant={prefersCancel ? 'tint' : mainVariant}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel}
        variant={prefersCancel ? 'primary' : 'tint'}
        onPress={sheet.onClose}
      />
    </Sheet>
  );
}
