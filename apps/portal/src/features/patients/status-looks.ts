import {
  TIER_TONES,
  STATUS_LABELS,
  type PatientAlert,
  type PortalDayStatus,
  type PortalTodayStatus,
} from '@smidgen/core';
import type { IconType } from 'react-icons';
import {
  IoAdd,
  IoArrowDown,
  IoBusiness,
  IoCheckmark,
  IoClose,
  IoContrast,
  IoEllipsisHorizontal,
  IoHandLeft,
  IoPause,
  IoRemove,
} from 'react-icons/io5';
import type { Tone } from '../../components/status/tone';

/** The phone's own words, so that a nurse and a parent on a call read the same thing. */
export const PORTAL_STATUS_LABELS: Record<PortalTodayStatus, string> = {
  ...STATUS_LABELS,
  unknown: 'Unknown',
};

export const STATUS_TONES: Record<PortalTodayStatus, Tone> = {
  due: 'action',
  taken: 'good',
  reduced: 'good',
  partial: 'good',
  clinic: 'clinic',
  visit_today: 'clinic',
  deferred: 'caution',
  too_soon: 'caution',
  extra: 'warning',
  held: 'warning',
  paused: 'warning',
  call_allergist: 'warning',
  contact_allergist: 'warning',
  missed: 'danger',
  reaction_open: 'danger',
  locked: 'neutral',
  no_plan: 'neutral',
  needs_update: 'neutral',
  dose_in_doubt: 'caution',
  log_unreadable: 'neutral',
  server_restored: 'neutral',
  kept_dosing: 'tint',
  none: 'tint',
  unknown: 'tint',
};

/** Each day has a shape of its own, so that none is told by colour alone. Null is an empty ring. */
export const DAY_ICONS: Record<PortalDayStatus, IconType | null> = {
  taken: IoCheckmark,
  reduced: IoArrowDown,
  partial: IoContrast,
  clinic: IoBusiness,
  extra: IoAdd,
  kept_dosing: IoEllipsisHorizontal,
  deferred: IoPause,
  missed: IoClose,
  held: IoHandLeft,
  none: IoRemove,
  due: null,
  unknown: null,
};

export const ALERT_TONES: Record<PatientAlert['tone'], Tone> = {
  ...TIER_TONES,
  routine: 'neutral',
  quiet: 'tint',
};
