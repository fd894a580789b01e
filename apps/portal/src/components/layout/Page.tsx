import type { ReactElement, ReactNode } from 'react';
import { IoChevronBack } from 'react-icons/io5';
import { Link } from 'react-router';
import { Row, Stack } from './Layout';
import styles from './Page.module.css';
import { Hint } from './Text';

interface Props {
  title: string;
  /** For the browser's tab and history, which must not show a patient's name. */
  tabTitle?: string;
  subtitle?: ReactNode;
  leading?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({
  title,
  tabTitle = title,
  subtitle,
  leading,
  actions,
  children,
}: Props): ReactElement {
  return (
    <Stack>
      <title>{`${tabTitle} · Smidgen`}</title>
      <header className={styles.header}>
        {leading}
        <div className={styles.titles}>
          <h1 className={styles.title}>{title}</h1>
          {subtitle && <Hint>{subtitle}</Hint>}
        </div>
        {actions && <Row gap="md">{actions}</Row>}
      </header>
      {children}
    </Stack>
  );
}

export function BackLink({ to, label }: { to: string; label: string }): ReactElement {
  return (
    <Link to={to} className={styles.back} aria-label={label} title={label}>
      <IoChevronBack aria-hidden />
    </Link>
  );
}
