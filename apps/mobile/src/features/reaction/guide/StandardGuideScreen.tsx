import { currentReaction, type OpenReaction } from '@smidgen/core';
import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../../components';
import { useNow } from '../../../services/use-now';
import { useActions, usePreferences } from '../../../store';
import { ReactionGuide } from './ReactionGuide';

/** The guide with no patient: the standard plan, no medicine doses, and no record. */
export function StandardGuideScreen(): ReactElement {
  const { setPreferences } = useActions();
  const open = currentReaction(usePreferences().standardReaction, [], useNow());

  // The draft is stored so that the timer rings, and outlives an app that is killed during the call.
  function setOpen(standardReaction: OpenReaction | null): void {
    void setPreferences({ standardReaction });
  }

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
          onConfirm={() => {
            setOpen(null);
            onLeave();
          }}
          onClose={onStay}
        />
      )}
    />
  );
}
