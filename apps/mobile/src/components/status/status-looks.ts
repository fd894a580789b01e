import type { TodayStatus } from '@smidgen/core';
import type { IconName } from '../basics/Icon';
import type { Tone } from '../basics/tones';

/** Each status has a word or a shape of its own, so none is told by colour alone. */
export const STATUS_LOOKS: Record<TodayStatus, { tone: Tone; icon?: IconName }> = {
  taken: { tone: 'good', icon: 'checkmark' },
  reduced: { tone: 'good', icon: 'arrow-down' },
  partial: { tone: 'good', icon: 'contrast' },
  clinic: { tone: 'clinic', icon: 'business' },
  extra: { tone: 'warning', icon: 'add' },
  kept_dosing: { tone: 'neutral', icon: 'checkmark' },
  deferred: { tone: 'caution', icon: 'pause' },
  missed: { tone: 'danger', icon: 'close' },
  held: { tone: 'warning', icon: 'hand-left' },
  due: { tone: 'action' },
  none: { tone: 'neutral', icon: 'remove' },
  reaction_open: { tone: 'danger', icon: 'medkit' },
  call_allergist: { tone: 'warning', icon: 'call' },
  contact_allergist: { tone: 'danger', icon: 'alert-circle' },
  paused: { tone: 'warning', icon: 'hand-left' },
  too_soon: { tone: 'caution', icon: 'time' },
  visit_today: { tone: 'clinic', icon: 'calendar' },
  locked: { tone: 'tint', icon: 'lock-closed' },
  no_plan: { tone: 'caution', icon: 'clipboard' },
  needs_update: { tone: 'warning', icon: 'cloud-download' },
  server_restored: { tone: 'warning', icon: 'hand-left' },
  dose_in_doubt: { tone: 'caution', icon: 'help' },
  log_unreadable: { tone: 'warning', icon: 'cloud-download' },
};
