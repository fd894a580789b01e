import type { ReactElement } from 'react';
import styles from './Loading.module.css';

export function Loading(): ReactElement {
  return <div className={styles.loading} role="progressbar" aria-label="Loading" />;
}
