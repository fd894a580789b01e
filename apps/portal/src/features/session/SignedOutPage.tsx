import type { ReactElement, ReactNode } from 'react';
import { HillsHero } from '../../components/cards/Hero';
import { Stack } from '../../components/layout/Layout';
import { Hint } from '../../components/layout/Text';
import styles from './SignedOutPage.module.css';

interface Props {
  title: string;
  intro: string;
  children: ReactNode;
}

/** The frame of every page that is seen before signing in. */
export function SignedOutPage({ title, intro, children }: Props): ReactElement {
  return (
    <main className={styles.page}>
      <title>{`${title} · Smidgen`}</title>
      <div className={styles.card}>
        <HillsHero>
          <Stack gap="xs">
            <p className={styles.name}>Smidgen</p>
            <p>Every home dose and reaction, in view of the clinic</p>
          </Stack>
        </HillsHero>
        <div className={styles.form}>
          <Stack gap="sm">
            <h1 className={styles.title}>{title}</h1>
            <Hint>{intro}</Hint>
          </Stack>
          {children}
        </div>
      </div>
    </main>
  );
}
