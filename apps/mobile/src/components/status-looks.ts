import type { DayStatus } from '@smidgen/core';
import type { IconName } from './Icon';
import type { Tone } from './tones';

/** Each status has a word or a shape of its own, so none is told by colour alone. */
export const STATUS_LOOKS: Record<DayStatus, { label: string; tone: Tone; icon?: IconName }> = {
  taken: { label: 'Taken', tone: 'good', icon: 'checkmark' },
  reduced: { label: 'Reduced', tone: 'good', icon: 'arrow-down' },
  deferred: { label: 'Deferred', tone: 'caution', icon: 'pause' },
  missed: { label: 'Missed', tone: 'danger', icon: 'close' },
  held: { label: 'On hold', tone: 'warning', icon: 'hand-left' },
  due: { label: 'Due', tone: 'action' },
  none: { label: 'No dose', tone: 'tint', icon: 'remove' },
};
