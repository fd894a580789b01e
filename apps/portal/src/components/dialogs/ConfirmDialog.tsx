import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '../buttons/Button';
import { Dialog, type DialogProps } from './Dialog';
import { Row } from '../layout/Layout';
import { Failure } from '../feedback/Notice';

interface Props extends DialogProps {
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** The dialog closes when this succeeds, and shows the reason when it fails. */
  onConfirm: () => Promise<void> | void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  onConfirm,
  children,
  ...dialog
}: Props): ReactElement {
  const confirm = useMutation({ mutationFn: async () => onConfirm(), onSuccess: dialog.onClose });
  return (
    <Dialog {...dialog}>
      {children}
      <Failure message={confirm.error?.message} />
      <Row justify="end">
        <Button onClick={dialog.onClose}>{cancelLabel}</Button>
        <Button
          variant={destructive ? 'danger' : 'main'}
          disabled={confirm.isPending}
          onClick={() => confirm.mutate()}
        >
          {confirmLabel}
        </Button>
      </Row>
    </Dialog>
  );
}
