import type { Entry, EntryKind } from '@smidgen/core';
import type { IconName } from '../../components';

const ICONS: Record<EntryKind, IconName> = {
  dose: 'checkmark',
  deferral: 'pause',
  missed: 'close',
  extra_dose: 'add',
  reaction: 'alert',
  clearance: 'shield-checkmark-outline',
  step_change: 'swap-vertical',
  acknowledgement: 'eye-outline',
  added_note: 'chatbubble-outline',
  pause: 'hand-left',
  resume: 'play',
  link: 'link',
  unlink: 'unlink',
};

export function entryIcon(entry: Entry): IconName {
  return entry.kind === 'dose' && entry.status === 'reduced' ? 'arrow-down' : ICONS[entry.kind];
}
