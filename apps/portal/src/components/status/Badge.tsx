import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import styles from './Badge.module.css';
import { toneClass, type Tone } from './tone';

export function Badge({ tone, children }: { tone: Tone; children: ReactNode }): ReactElement {
  return <span className={clsx(styles.badge, toneClass(tone))}>{children}</span>;
}
