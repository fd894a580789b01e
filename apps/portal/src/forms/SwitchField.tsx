import { useId, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { Hint } from '../components/layout/Text';
import styles from './SwitchField.module.css';

interface Props {
  name: string;
  label: string;
  hint: string;
}

export function SwitchField({ name, label, hint }: Props): ReactElement {
  const { register } = useFormContext();
  const id = useId();
  const hintId = useId();

  return (
    <div className={styles.field}>
      <input
        id={id}
        type="checkbox"
        role="switch"
        className={styles.switch}
        aria-describedby={hintId}
        {...register(name)}
      />
      <div>
        <label htmlFor={id}>{label}</label>
        <Hint id={hintId}>{hint}</Hint>
      </div>
    </div>
  );
}
