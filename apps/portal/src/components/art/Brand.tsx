import { MARK } from '@smidgen/theme';
import type { ReactElement } from 'react';
import styles from './Brand.module.css';
import { Hint } from '../layout/Text';

export function Brand({ subtitle }: { subtitle: string }): ReactElement {
  return (
    <div className={styles.brand}>
      <svg width={38} height={38} viewBox={`0 0 ${MARK.size} ${MARK.size}`} aria-hidden>
        <rect width={MARK.size} height={MARK.size} rx={MARK.cornerRadius} fill="var(--action)" />
        {MARK.dots.map((dot) => (
          <circle key={dot.r} {...dot} fill="var(--on-action)" />
        ))}
      </svg>
      <div>
        <p className={styles.name}>Smidgen</p>
        <Hint>{subtitle}</Hint>
      </div>
    </div>
  );
}
