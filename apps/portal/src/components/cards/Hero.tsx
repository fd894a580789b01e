import { HILLS } from '@smidgen/theme';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Art } from '../art/Art';
import { Stack } from '../layout/Layout';
import { toneClass } from '../status/tone';
import styles from './Hero.module.css';

interface HeroProps {
  /** Names the card for screen readers. */
  label: string;
  /** A ring or a food, at the right. */
  picture?: ReactNode;
  children: ReactNode;
}

/** The one card that leads a page. */
export function Hero({ label, picture, children }: HeroProps): ReactElement {
  return (
    <section className={clsx(styles.hero, toneClass('tint'))} aria-label={label}>
      <Stack gap="xs">{children}</Stack>
      {picture}
    </section>
  );
}

interface BigAmountProps {
  number: string;
  unit: string;
  /** Small is for one of several foods. */
  size?: 'large' | 'small';
}

/** A large number with its unit, on one line. */
export function BigAmount({ number, unit, size = 'large' }: BigAmountProps): ReactElement {
  return (
    <p className={styles.amount}>
      <span className={clsx(size === 'large' && styles.number)}>{number}</span> {unit}
    </p>
  );
}

/** A hero with its text in the sky above the hills. */
export function HillsHero({ children }: { children: ReactNode }): ReactElement {
  return (
    <div className={styles.landscape}>
      <div className={styles.sky}>{children}</div>
      <Art drawing={HILLS} width="100%" />
    </div>
  );
}
