import type { ReactElement } from 'react';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { Sheet, type SheetProps } from './Sheet';
import type { PressHandler } from './use-single-press';

interface ConfirmSheetProps extends SheetProps {
  confirmLabel: string;
  /** The sheet stays open until the caller hides it. */
  onConfirm: PressHandler;
  cancelLabel?: string;
  destructive?: boolean;
  error?: string | null;
}

export function ConfirmSheet({
  confirmLabel,
  onConfirm,
  cancelLabel = 'Cancel',
  destructive,
  error,
  children,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet {...sheet}>
      {children}
      <ErrorNotice message={error} />
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="tint" onPress={sheet.onClose} />
    </Sheet>
  );
}
