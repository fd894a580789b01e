import type { ReactElement, ReactNode } from 'react';
import { Brand } from '../../components/Brand';
import { Stack } from '../../components/Layout';
import { Hint } from '../../components/Text';
import styles from './Entrance.module.css';

interface Props {
  title: string;
  intro: string;
  children: ReactNode;
}

/** The frame of every page that is seen before signing in. */
export function Entrance({ title, intro, children }: Props): ReactElement {
  return (
    <main className={styles.page}>
      <title>{`${title} · Smidgen`}</title>
      <Brand subtitle="Clinic portal" />
      <div className={styles.card}>
        <Stack gap="sm">
          <h1 className={styles.title}>{title}</h1>
          <Hint>{intro}</Hint>
        </Stack>
        {children}
      </div>
    </main>
  );
}
