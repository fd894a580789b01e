import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { Row } from '../components/layout/Layout';
import { Failure } from '../components/feedback/Notice';
import { FormError } from './Form';
import styles from './SaveBar.module.css';

interface Props {
  status: string;
  refusal?: string;
  children: ReactNode;
}

/** Keeps a long form's buttons, and the reason for a failed save, in view. */
export function SaveBar({ status, refusal, children }: Props): ReactElement {
  const invalid = Object.keys(useFormState().errors).some((name) => name !== 'root');
  return (
    <div className={styles.bar}>
      <FormError />
      <Failure message={refusal} />
      <Row>
        <p className={clsx(styles.status, invalid && styles.invalid)} role="status">
          {invalid ? 'Not saved. Check the marked fields.' : status}
        </p>
        {children}
      </Row>
    </div>
  );
}
