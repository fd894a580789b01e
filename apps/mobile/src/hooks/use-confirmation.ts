import { useState } from 'react';
import type { Outcome } from '../store';

interface Confirmation {
  ask: () => void;
  /** Spread these on a ConfirmSheet. */
  sheetProps: {
    visible: boolean;
    error: string | null;
    onConfirm: () => Promise<void>;
    onClose: () => void;
  };
}

/** For an action that asks first. If it fails, the sheet stays and says why. */
export function useConfirmation(action: () => Promise<Outcome>, onDone?: () => void): Confirmation {
  const [visible, setVisible] = useState(false);
  const [error, setError] = useState<string | null>(null);

  function onClose(): void {
    setVisible(false);
    setError(null);
  }

  async function onConfirm(): Promise<void> {
    const outcome = await action();
    if (!outcome.ok) return setError(outcome.message);
    onClose();
    onDone?.();
  }

  return { ask: () => setVisible(true), sheetProps: { visible, error, onConfirm, onClose } };
}
