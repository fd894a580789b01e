import type { LinkAnswers } from '@smidgen/core';
import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../../components';

export interface LinkQuestion {
  kind: 'clinic' | keyof LinkAnswers;
  message: string;
}

interface LinkSheetProps {
  clinicName: string;
  question: LinkQuestion;
  error?: string;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

/** One of the questions that come before a link code is spent. */
export function LinkSheet({
  clinicName,
  question,
  error,
  onConfirm,
  onClose,
}: LinkSheetProps): ReactElement {
  const words = {
    clinic: { title: `Link to ${clinicName}?`, confirmLabel: 'Yes, this is our clinic' },
    confirmedName: {
      title: 'Is this the right code?',
      confirmLabel: 'Yes, the same person',
      cancelLabel: 'No, someone else',
    },
    confirmedSecondLink: {
      title: 'Already linked',
      confirmLabel: 'The clinic asked us to link again',
      cancelLabel: 'Don’t link',
      prefersCancel: true,
    },
  };

  return (
    <ConfirmSheet
      visible
      {...words[question.kind]}
      message={question.message}
      error={error}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
