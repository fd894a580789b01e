import { TIER_TONES, type Need, type PortalDayStatus } from '@smidgen/core';
import type { IconType } from 'react-icons';
import { IoArrowDown, IoCheckmark, IoClose, IoHandLeft, IoPause, IoRemove } from 'react-icons/io5';
import type { Tone } from '../../components/tone';

/** Each status has a word or a shape of its own, so that none is told by colour alone. */
export const STATUS_LOOKS: Record<PortalDayStatus, { label: string; tone: Tone; Icon?: IconType }> =
  {
    taken: { label: 'Taken', tone: 'good', Icon: IoCheckmark },
    reduced: { label: 'Reduced', tone: 'good', Icon: IoArrowDown },
    deferred: { label: 'Deferred', tone: 'caution', Icon: IoPause },
    missed: { label: 'Missed', tone: 'danger', Icon: IoClose },
    held: { label: 'On hold', tone: 'warning', Icon: IoHandLeft },
    due: { label: 'Due', tone: 'action' },
    none: { label: 'No dose', tone: 'tint', Icon: IoRemove },
    unknown: { label: 'Unknown', tone: 'tint' },
  };

export const NEED_TONES: Record<Need['tone'], Tone> = { ...TIER_TONES, quiet: 'tint' };
