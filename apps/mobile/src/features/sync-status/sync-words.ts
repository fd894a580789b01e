import { countOf, describeEntry, type Formats, type SyncRecord } from '@smidgen/core';
import type { IconName } from '../../components';
import type { EntrySync, SyncStatus } from '../../store';

export const SYNC_LABELS: Record<EntrySync['syncState'], string> = {
  pending: 'pending sync',
  synced: 'synced',
  needs_attention: 'needs attention',
};

const RECOVERY_TITLE = 'Some saved data couldn’t be read';

export const RECOVERY_NOTICES = {
  refetching: {
    title: RECOVERY_TITLE,
    message:
      'Smidgen fetches it again once you’re online. Until then, doses and holds may be missing here, so check before you dose.',
  },
  refetched: {
    title: RECOVERY_TITLE,
    message:
      'All that had synced was fetched again. An entry that hadn’t synced may be missing, so look over History.',
  },
};

export const UNSENT_IS_LOST =
  'What isn’t synced is only on this phone. If you remove the copy, it is lost for good.';

export function needAttentionText(count: number): string {
  return `${countOf(count, 'change')} ${count === 1 ? 'needs' : 'need'} attention`;
}

interface SyncSummary {
  icon: IconName;
  tone: 'caution' | 'tint';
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

export function recordTitle(record: SyncRecord, formats: Formats): string {
  switch (record.type) {
    case 'entry':
      return describeEntry(record.data, formats).title;
    case 'patient':
      return 'Patient details';
    case 'medication':
      return record.data.name;
    case 'reminder':
      return `Reminder at ${formats.timeOfDay(record.data.timeOfDay)}`;
    case 'standardPlan':
    case 'clinicPlan':
      return 'Current step';
  }
}
