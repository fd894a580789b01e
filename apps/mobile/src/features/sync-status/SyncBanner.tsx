import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner } from '../../components';
import { useSyncStatus } from '../../store';
import { DAMAGE_NOTICES, needAttentionText } from './sync-words';

/** Speaks up when the log on this phone or on the server may not be whole. */
export function SyncBanner(): ReactElement | null {
  const router = useRouter();
  const { damage, needsAttention } = useSyncStatus();
  const openSync = (): void => router.navigate('/settings/sync');

  if (damage === 'refetching') {
    return <Banner tone="warning" {...DAMAGE_NOTICES.refetching} onPress={openSync} />;
  }
  if (needsAttention.length === 0) return null;
  return (
    <Banner
      tone="caution"
      title={needAttentionText(needsAttention.length)}
      message="Saved on this phone, but not accepted by the server."
      onPress={openSync}
    />
  );
}
