import { useId, type ReactElement, type ReactNode } from 'react';
import { Hint } from '../components/Text';
import styles from './Field.module.css';

export interface FieldProps {
  label: string;
  /** For a field whose purpose is plain from its place. Screen readers still hear the label. */
  hideLabel?: boolean;
  hint?: string;
  suffix?: string;
}

interface ControlProps {
  id: string;
  'aria-invalid': boolean;
  'aria-describedby': string;
}

interface Props extends FieldProps {
  error?: string;
  children: (control: ControlProps) => ReactNode;
}

/** The label, box, hint and error around a control. */
export function Field({ label, hideLabel, hint, suffix, error, children }: Props): ReactElement {
  const id = useId();
  const suffixId = useId();
  const noteId = useId();

  return (
    <div className={styles.field}>
      <label htmlFor={id} className={hideLabel ? 'visually-hidden' : styles.label}>
        {label}
      </label>
      <div className={styles.box}>
        {children({
          id,
          'aria-invalid': Boolean(error),
          'aria-describedby': `${suffixId} ${noteId}`,
        })}
        {suffix && (
          <span id={suffixId} className={styles.suffix}>
            {suffix}
          </span>
        )}
      </div>
      {error && (
        <p id={noteId} className={styles.error}>
          {error}
        </p>
      )}
      {hint && !error && <Hint id={noteId}>{hint}</Hint>}
    </div>
  );
}
