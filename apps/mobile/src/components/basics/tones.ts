import type { ColorName } from '@smidgen/theme';
import { createContext } from 'react';

export type Tone =
  'plain' | 'neutral' | 'tint' | 'action' | 'good' | 'caution' | 'warning' | 'danger' | 'clinic';

/** A fill, with the colours of the text and the icons that stand on it. */
export const TONES: Record<Tone, { fill: ColorName; ink: ColorName; icon: ColorName }> = {
  plain: { fill: 'card', ink: 'text', icon: 'action' },
  neutral: { fill: 'neutralFill', ink: 'quiet', icon: 'quiet' },
  tint: { fill: 'tint', ink: 'text', icon: 'action' },
  action: { fill: 'action', ink: 'onAction', icon: 'onAction' },
  good: { fill: 'goodFill', ink: 'good', icon: 'good' },
  caution: { fill: 'cautionFill', ink: 'caution', icon: 'caution' },
  warning: { fill: 'warningFill', ink: 'warning', icon: 'warning' },
  danger: { fill: 'dangerFill', ink: 'danger', icon: 'danger' },
  clinic: { fill: 'clinicFill', ink: 'clinic', icon: 'clinic' },
};

/** The tone of the hero that a badge or a circle lies directly on. */
export const HeroToneContext = createContext<Tone | null>(null);

/** The colour that text and icons take from the card around them. */
export const TextColorContext = createContext<ColorName>('text');
