import type { ColorName } from '@smidgen/theme';
import { createContext } from 'react';

export type Tone = 'plain' | 'tint' | 'action' | 'good' | 'caution' | 'warning' | 'danger';

/** A fill, with the colours of the text and the icons that stand on it. */
export const TONES: Record<Tone, { fill: ColorName; ink: ColorName; icon: ColorName }> = {
  plain: { fill: 'card', ink: 'text', icon: 'action' },
  tint: { fill: 'tint', ink: 'text', icon: 'action' },
  action: { fill: 'action', ink: 'onAction', icon: 'onAction' },
  good: { fill: 'goodFill', ink: 'good', icon: 'good' },
  caution: { fill: 'cautionFill', ink: 'caution', icon: 'caution' },
  warning: { fill: 'warningFill', ink: 'warning', icon: 'warning' },
  danger: { fill: 'dangerFill', ink: 'danger', icon: 'danger' },
};

/** The colour that text and icons take from the card around them. */
export const InkContext = createContext<ColorName>('text');
