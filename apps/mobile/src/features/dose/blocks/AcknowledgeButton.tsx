import { acknowledgeMissedDays } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Button } from '../../../components';
import { useQuickSave } from '../../../hooks/use-quick-save';

interface AcknowledgeButtonProps {
  variant: 'card' | 'tint';
  onSaved?: () => void;
}

/** Lifts the block that follows two Missed days in a row. */
export function AcknowledgeButton({ variant, onSaved }: AcknowledgeButtonProps): ReactElement {
  const save = useQuickSave();
  const acknowledge = (): Promise<void> => save(acknowledgeMissedDays, onSaved);

  return <Button label="I understand" variant={variant} onPress={acknowledge} />;
}
