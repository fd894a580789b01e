import type { ReactElement } from 'react';
import styles from './Chips.module.css';

interface Props<Value extends string> {
  label: string;
  values: readonly Value[];
  labelOf: (value: Value) => string;
  /** How many each one shows. */
  counts?: Record<Value, number>;
  selected: Value;
  onSelect: (value: Value) => void;
}

export function Chips<Value extends string>({
  label,
  values,
  labelOf,
  counts,
  selected,
  onSelect,
}: Props<Value>): ReactElement {
  return (
    <div className={styles.chips} role="group" aria-label={label}>
      {values.map((value) => (
        <button
          key={value}
          type="button"
          className={styles.chip}
          aria-pressed={value === selected}
          onClick={() => onSelect(value)}
        >
          {labelOf(value)} {counts && <b className={styles.count}>{counts[value]}</b>}
        </button>
      ))}
    </div>
  );
}
