import type { SPACE } from '@smidgen/theme';
import type { ReactElement, ReactNode } from 'react';
import styles from './Layout.module.css';

interface Props {
  gap?: keyof typeof SPACE;
  children: ReactNode;
}

export function Stack({ gap = 'lg', children }: Props): ReactElement {
  return (
    <div className={styles.stack} style={{ gap: `var(--space-${gap})` }}>
      {children}
    </div>
  );
}

interface RowProps extends Props {
  justify?: 'end' | 'space-between';
}

export function Row({ gap = 'sm', justify, children }: RowProps): ReactElement {
  return (
    <div className={styles.row} style={{ gap: `var(--space-${gap})`, justifyContent: justify }}>
      {children}
    </div>
  );
}

/** Sets fields side by side. `shares` are their widths, relative to each other. */
export function Columns({
  shares,
  children,
}: {
  shares: number[];
  children: ReactNode;
}): ReactElement {
  const gridTemplateColumns = shares.map((share) => `minmax(0, ${share}fr)`).join(' ');
  return (
    <div className={styles.columns} style={{ gridTemplateColumns }}>
      {children}
    </div>
  );
}

/** The aside stands beside the content in a wide window, and below it in a narrow one. */
export function WithAside({
  aside,
  children,
}: {
  aside: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <div className={styles.withAside}>
      {children}
      <div className={styles.aside}>{aside}</div>
    </div>
  );
}
