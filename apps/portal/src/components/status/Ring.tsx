import type { ReactElement, ReactNode } from 'react';
import styles from './Ring.module.css';

const RING = { cx: 42, cy: 42, r: 39, strokeWidth: 6 };

interface Props {
  /** From 0 to 1. */
  progress: number;
  /** What a screen reader says. */
  label: string;
  children?: ReactNode;
}

export function Ring({ progress, label, children }: Props): ReactElement {
  return (
    <div className={styles.ring} role="img" aria-label={label}>
      <svg width={84} height={84} aria-hidden>
        <circle {...RING} fill="var(--card)" stroke="var(--tint-edge)" />
        <circle
          {...RING}
          fill="none"
          stroke="var(--action)"
          strokeLinecap="round"
          pathLength={1}
          strokeDasharray={`${progress} 1`}
          transform="rotate(-90 42 42)"
        />
      </svg>
      {children}
    </div>
  );
}
