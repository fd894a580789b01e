import { useId, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import styles from './ChoiceField.module.css';
import { useFieldError } from './Field';
import fieldStyles from './Field.module.css';
import type { Option } from './SelectField';

interface Props {
  name: string;
  label: string;
  options: Option[];
}

/** One of a few options, all in view. */
export function ChoiceField({ name, label, options }: Props): ReactElement {
  const { register } = useFormContext();
  const error = useFieldError(name);
  const labelId = useId();
  const errorId = useId();

  return (
    <div className={fieldStyles.field}>
      <span id={labelId} className={fieldStyles.label}>
        {label}
      </span>
      <div
        className={styles.options}
        role="radiogroup"
        aria-labelledby={labelId}
        aria-describedby={errorId}
        aria-invalid={Boolean(error)}
      >
        {options.map((option) => (
          <label key={option.value} className={styles.option}>
            <input type="radio" value={option.value} {...register(name)} />
            {option.label}
          </label>
        ))}
      </div>
      {error && (
        <p id={errorId} className={fieldStyles.error}>
          {error}
        </p>
      )}
    </div>
  );
}
