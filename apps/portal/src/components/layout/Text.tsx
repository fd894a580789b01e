import type { ReactElement, ReactNode } from 'react';
import styles from './Text.module.css';

interface Props {
  id?: string;
  children: ReactNode;
}

export function Hint(props: Props): ReactElement {
  return <p className={styles.hint} {...props} />;
}

export function GroupLabel(props: Props): ReactElement {
  return <p className={styles.groupLabel} {...props} />;
}
