import { useId, type ReactElement, type ReactNode } from 'react';
import styles from './Card.module.css';
import { Stack } from '../layout/Layout';
import { Hint } from '../layout/Text';

interface Props {
  title: ReactNode;
  hint?: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Card({ title, hint, action, children }: Props): ReactElement {
  const titleId = useId();
  return (
    <section className={styles.card} aria-labelledby={titleId}>
      <div className={styles.header}>
        <Stack gap="xs">
          <h2 id={titleId} className={styles.title}>
            {title}
          </h2>
          {hint && <Hint>{hint}</Hint>}
        </Stack>
        {action}
      </div>
      {children}
    </section>
  );
}
