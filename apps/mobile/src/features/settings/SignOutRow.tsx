import { countOf } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Banner, ConfirmSheet, Row } from '../../components';
import { useConfirmation } from '../../hooks/use-confirmation';
import { useActions, useSyncStatus } from '../../store';

export function SignOutRow(): ReactElement {
  const { signOut, syncRecords } = useActions();
  const { pendingCount, needsAttention } = useSyncStatus();
  const { ask, sheetProps } = useConfirmation(signOut);
  const unsyncedCount = pendingCount + needsAttention.length;

  function syncAndAsk(): void {
    // A last try, so that the warning goes away if the server can be reached after all.
    void syncRecords();
    ask();
  }

  return (
    <>
      <Row icon="log-out-outline" title="Sign out" onPress={syncAndAsk} />
      <ConfirmSheet
        {...sheetProps}
        title="Sign out?"
        message="Reminders and missed-dose alerts stop on this phone until you sign in again."
        confirmLabel="Sign out now"
        cancelLabel="Stay signed in"
      >
        {unsyncedCount > 0 && (
          <Banner
            tone="caution"
            icon="cloud-upload"
            title={`${countOf(unsyncedCount, 'change')} not synced yet`}
            message="What isn’t synced stays on this phone, and is sent when you sign in here again. Your clinic and other phones can’t see it until then."
          />
        )}
      </ConfirmSheet>
    </>
  );
}
