import { dosedStatus, wasAllEaten, type EntryKind, type LogItem } from '@smidgen/core';
import { STATUS_LOOKS, type IconName } from '../../components';

const ICONS: Record<EntryKind, IconName> = {
  dose: 'checkmark',
  dose_outcome: 'chatbubble-ellipses-outline',
  deferral: 'pause',
  missed: 'close',
  extra_dose: 'add',
  reaction: 'alert',
  clearance: 'shield-checkmark-outline',
  step_change: 'swap-vertical',
  lower_dose: 'arrow-down',
  visit: 'business',
  next_visit: 'calendar-outline',
  visit_cancelled: 'calendar-clear-outline',
  acknowledgement: 'eye-outline',
  added_note: 'chatbubble-outline',
  pause: 'hand-left',
  resume: 'play',
  link: 'link',
  unlink: 'unlink',
};

export function entryIcon(item: LogItem): IconName {
  const { entry, isUpDose } = item;
  if (isUpDose) return ICONS.visit;
  if (entry.kind !== 'dose') return ICONS[entry.kind];
  return STATUS_LOOKS[dosedStatus(entry, wasAllEaten(item))].icon ?? ICONS.dose;
}
