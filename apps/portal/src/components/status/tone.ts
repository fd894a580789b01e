import styles from './tone.module.css';

export type Tone =
  'neutral' | 'tint' | 'action' | 'good' | 'caution' | 'warning' | 'danger' | 'clinic';

/** The class that gives an element a tone's fill and text colour. */
export function toneClass(tone: Tone): string | undefined {
  return styles[tone];
}
