import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { Dialog } from '../../components/dialogs/Dialog';

interface Props {
  title: string;
  error: Error | null;
  onClose: () => void;
}

export function FailureDialog({ title, error, onClose }: Props): ReactElement | null {
  if (!error) return null;
  return (
    <Dialog title={title} description={error.message} onClose={onClose}>
      <Button onClick={onClose}>Close</Button>
    </Dialog>
  );
}
