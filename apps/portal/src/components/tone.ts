import styles from './tone.module.css';

export type Tone = 'action' | 'tint' | 'good' | 'caution' | 'warning' | 'danger';

/** The class that gives an element a tone's fill and text colour. */
export function toneClass(tone: Tone): string | undefined {
  return styles[tone];
}
