import { countOf } from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { Banner, Checkbox, ConfirmSheet, Row } from '../../components';
import { useConfirmation } from '../../hooks/use-confirmation';
import { useActions, useSyncStatus } from '../../store';
import { UNSENT_IS_LOST } from '../sync-status/sync-words';

const UNSENT_STAYS =
  'What isn’t synced stays on this phone, and is sent when you sign in here again. Your clinic and other phones can’t see it until then.';

export function SignOutRow(): ReactElement {
  const { signOut, syncRecords } = useActions();
  const { pendingCount, needsAttention } = useSyncStatus();
  const [removeCopy, setRemoveCopy] = useState(false);
  const { ask, sheetProps } = useConfirmation(() => signOut({ removeCopy }));
  const unsyncedCount = pendingCount + needsAttention.length;

  function syncAndAsk(): void {
    // A last try, so that the warning goes away if the server can be reached after all.
    void syncRecords();
    setRemoveCopy(false);
    ask();
  }

  return (
    <>
      <Row icon="log-out-outline" title="Sign out" onPress={syncAndAsk} />
      <ConfirmSheet
        {...sheetProps}
        title="Sign out?"
        message="Reminders and missed-dose alerts stop on this phone until you sign in again."
        confirmLabel={removeCopy ? 'Sign out and remove' : 'Sign out now'}
        destructive={removeCopy}
        cancelLabel="Stay signed in"
      >
        <Checkbox
          label="Remove this phone’s copy"
          description="For a phone that you borrowed or are giving away. What has synced stays in your account."
          value={removeCopy}
          onChange={setRemoveCopy}
        />
        {unsyncedCount > 0 && (
          <Banner
            tone={removeCopy ? 'danger' : 'caution'}
            icon="cloud-upload"
            title={`${countOf(unsyncedCount, 'change')} not synced yet`}
            message={removeCopy ? UNSENT_IS_LOST : UNSENT_STAYS}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
