import type { ReactElement, ReactNode } from 'react';
import styles from './FactList.module.css';

interface Fact {
  label: string;
  value: ReactNode;
}

/** Labels with their values at the right, between hairlines. It goes inside a `Card`. */
export function FactList({ facts }: { facts: Fact[] }): ReactElement {
  return (
    <dl>
      {facts.map(({ label, value }) => (
        <div key={label} className={styles.fact}>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}
