import { useId, type ReactElement, type ReactNode } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { Hint } from '../components/layout/Text';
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

/** Lines a button up with the box of the labelled field beside it. */
export function BesideField({ children }: { children: ReactNode }): ReactElement {
  return (
    <div className={styles.field}>
      <span className={styles.label} aria-hidden>
        &nbsp;
      </span>
      {children}
    </div>
  );
}

/** The message for one field of the surrounding form, or for a list as a whole. */
export function useFieldError(name: string): string | undefined {
  const { getFieldState } = useFormContext();
  const { error } = getFieldState(name, useFormState({ name }));
  return error?.message ?? error?.root?.message;
}
