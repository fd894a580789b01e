import type { OpenReaction } from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../../components';
import { ReactionGuide } from './ReactionGuide';

/** The guide with no patient: the standard plan, no medicine doses, and no record. */
export function StandardGuideScreen(): ReactElement {
  const [open, setOpen] = useState<OpenReaction | null>(null);

  return (
    <ReactionGuide
      chart={null}
      open={open}
      onChange={setOpen}
      renderEnding={({ visible, onStay, onLeave }) => (
        <ConfirmSheet
          visible={visible}
          title="Leave the guide?"
          message="It was opened without a patient, so nothing here is saved. Write down what you gave and when, and tell the allergist."
          confirmLabel="Leave"
          cancelLabel="Stay"
          onConfirm={onLeave}
          onClose={onStay}
        />
      )}
    />
  );
}
