import type { ReactElement } from 'react';
import { NavLink } from 'react-router';
import styles from './Tabs.module.css';

interface Props {
  label: string;
  tabs: { to: string; label: string }[];
}

export function Tabs({ label, tabs }: Props): ReactElement {
  return (
    <div className={styles.bar}>
      <nav className={styles.tabs} aria-label={label}>
        {tabs.map((tab) => (
          <NavLink key={tab.to} to={tab.to} className={styles.tab} end>
            {tab.label}
          </NavLink>
        ))}
      </nav>
    </div>
  );
}
