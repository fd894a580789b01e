import { countOf, type Formats } from '@smidgen/core';
import type { IconName, Tone } from '../../components';
import type { EntrySync, SyncStatus } from '../../store';

export const SYNC_LABELS: Record<EntrySync['syncState'], string> = {
  pending: 'pending sync',
  synced: 'synced',
  needs_attention: 'needs attention',
};

const DAMAGE_TITLE = 'Some saved data couldn’t be read';

export const DAMAGE_NOTICES = {
  refetching: {
    title: DAMAGE_TITLE,
    message:
      'Smidgen fetches it again once you’re online. Until then, doses and holds may be missing here, so check before you dose.',
  },
  refetched: {
    title: DAMAGE_TITLE,
    message:
      'All that had synced was fetched again. An entry that hadn’t synced may be missing, so look over History.',
  },
};

export function needAttentionText(count: number): string {
  return `${countOf(count, 'change')} ${count === 1 ? 'needs' : 'need'} attention`;
}

interface SyncSummary {
  icon: IconName;
  tone: Tone;
  text: string;
}

export function syncSummary(status: SyncStatus, formats: Formats, now: Date): SyncSummary {
  const { needsAttention, pendingCount, failure, lastSyncedAt } = status;
  if (needsAttention.length > 0) {
    const text = needAttentionText(needsAttention.length);
    return { icon: 'alert-circle-outline', tone: 'caution', text };
  }
  if (pendingCount > 0) {
    const text = `${countOf(pendingCount, 'change')} pending sync`;
    return { icon: 'cloud-upload-outline', tone: 'tint', text };
  }
  if (!lastSyncedAt) return { icon: 'cloud-outline', tone: 'tint', text: 'Not synced yet' };

  const text = `Synced ${formats.ago(lastSyncedAt, now)}`;
  return { icon: failure ? 'cloud-offline-outline' : 'cloud-done-outline', tone: 'tint', text };
}
