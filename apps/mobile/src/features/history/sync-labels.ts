import type { EntrySync } from '../../store';

export const SYNC_LABELS: Record<EntrySync['syncState'], string> = {
  pending: 'pending sync',
  synced: 'synced',
  needs_attention: 'needs attention',
};
