import type { ReactElement, ReactNode } from 'react';
import { Button, ConfirmSheet, useToast } from '../../components';
import { useConfirmation } from '../../hooks/use-confirmation';
import { useActions, useChart, type Decide } from '../../store';

interface ConfirmedButtonProps {
  label: string;
  variant: 'card' | 'tint';
  question: string;
  message: string;
  confirmLabel: string;
  decide: Decide;
  savedMessage: string;
  /** Goes in the sheet, above its buttons. */
  children?: ReactNode;
}

/** A button that asks one question in a sheet, and on a yes saves a decision. */
export function ConfirmedButton({
  label,
  variant,
  question,
  decide,
  savedMessage,
  ...sheet
}: ConfirmedButtonProps): ReactElement {
  const { patient } = useChart();
  const { record } = useActions();
  const toast = useToast();
  const { ask, sheetProps } = useConfirmation(
    () => record(patient.id, decide),
    () => toast(savedMessage),
  );

  return (
    <>
      <Button label={label} variant={variant} onPress={ask} />
      <ConfirmSheet {...sheet} {...sheetProps} title={question} />
    </>
  );
}
