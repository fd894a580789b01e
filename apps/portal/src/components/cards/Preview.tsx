import type { ReactElement, ReactNode } from 'react';
import { Stack } from '../layout/Layout';
import styles from './Preview.module.css';
import { GroupLabel } from '../layout/Text';

/** Shows what is being edited as the phone will word it. An `ol` inside becomes its rows. */
export function Preview({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <section className={styles.preview} aria-label={`Preview: ${title}`}>
      <Stack gap="xs">
        <GroupLabel>What the family sees</GroupLabel>
        <h3 className={styles.title}>{title}</h3>
      </Stack>
      {children}
    </section>
  );
}
