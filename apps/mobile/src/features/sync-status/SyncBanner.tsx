import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner } from '../../components';
import { useSyncCheck, useSyncStatus, type SyncStatus } from '../../store';
import { ConflictBanner } from './ConflictBanner';
import { PhoneNameBanner } from './PhoneNameBanner';
import { RECOVERY_NOTICES, needAttentionText } from './sync-words';

function bannerFor(status: SyncStatus): ReactElement | null {
  const [conflicted] = status.conflicted;
  const openSync = (): void => router.navigate('/settings/sync');

  if (status.recovery === 'refetching') {
    return <Banner tone="warning" {...RECOVERY_NOTICES.refetching} onPress={openSync} />;
  }
  if (conflicted) return <ConflictBanner stored={conflicted} />;
  if (status.needsAttention.length > 0) {
    return (
      <Banner
        tone="caution"
        title={needAttentionText(status.needsAttention.length)}
        message="Saved on this phone, but not accepted by the server."
        onPress={openSync}
      />
    );
  }
  if (status.pendingDeletionCount > 0 && status.failure !== null) {
    return (
      <Banner
        icon="cloud-upload-outline"
        title="Deletion pending"
        message="The records are gone from this phone. Any copy at your clinic or on another phone goes after the next connection."
        onPress={openSync}
      />
    );
  }
  return status.hasOtherPhones && status.phoneName === null ? <PhoneNameBanner /> : null;
}

/** The one thing about sync that most needs the user's attention, if any does. */
export function SyncBanner(): ReactElement | null {
  return bannerFor(useSyncStatus());
}

export function useHasSyncBanner(): boolean {
  return useSyncCheck((status) => bannerFor(status) !== null);
}
