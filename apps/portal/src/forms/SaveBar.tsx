import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { Row } from '../components/Layout';
import { FormError } from './Form';
import styles from './SaveBar.module.css';

/** Keeps a long form's buttons, and the reason for a failed save, in view. */
export function SaveBar({
  status,
  children,
}: {
  status: string;
  children: ReactNode;
}): ReactElement {
  const invalid = Object.keys(useFormState().errors).some((name) => name !== 'root');
  return (
    <div className={styles.bar}>
      <FormError />
      <Row>
        <p className={clsx(styles.status, invalid && styles.invalid)} role="status">
          {invalid ? 'Not saved. Check the marked fields.' : status}
        </p>
        {children}
      </Row>
    </div>
  );
}
