import { countOf } from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { Banner, ConfirmSheet, Row } from '../../components';
import { useActions, useSyncStatus } from '../../store';

export function SignOutRow(): ReactElement {
  const { signOut, syncRecords } = useActions();
  const { pendingCount, needsAttention } = useSyncStatus();
  const [isAsking, setIsAsking] = useState(false);
  const [error, setError] = useState<string | null>(null);
  const unsyncedCount = pendingCount + needsAttention.length;

  function ask(): void {
    // A last try, so that the warning goes away if the server can be reached after all.
    void syncRecords();
    setError(null);
    setIsAsking(true);
  }

  async function confirm(): Promise<void> {
    const outcome = await signOut();
    if (!outcome.ok) setError(outcome.message);
  }

  return (
    <>
      <Row icon="log-out-outline" title="Sign out" onPress={ask} />
      <ConfirmSheet
        visible={isAsking}
        title="Sign out?"
        message="Reminders and missed-dose alerts stop on this phone until you sign in again."
        confirmLabel="Sign out now"
        cancelLabel="Stay signed in"
        error={error}
        onConfirm={confirm}
        onClose={() => setIsAsking(false)}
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
