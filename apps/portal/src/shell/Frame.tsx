import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import {
  IoBusinessOutline,
  IoDocumentTextOutline,
  IoKeyOutline,
  IoLogOutOutline,
  IoPeopleOutline,
  IoTrendingUpOutline,
} from 'react-icons/io5';
import { NavLink, Outlet, ScrollRestoration } from 'react-router';
import { signOut } from '../api/session';
import { Brand } from '../components/art/Brand';
import { Notice } from '../components/feedback/Notice';
import { Hint } from '../components/layout/Text';
import { RestoreNotice } from '../features/session/RestoreNotice';
import { useSession } from '../features/session/session-context';
import styles from './Frame.module.css';

const SECTIONS = [
  { to: '/patients', label: 'Patients', Icon: IoPeopleOutline },
  { to: '/protocols', label: 'Protocols', Icon: IoTrendingUpOutline },
  { to: '/action-plans', label: 'Action plans', Icon: IoDocumentTextOutline },
  { to: '/link-codes', label: 'Link codes', Icon: IoKeyOutline },
  { to: '/clinic', label: 'Clinic and staff', Icon: IoBusinessOutline },
];

export function Frame(): ReactElement {
  const { clinic, staff } = useSession();
  const signingOut = useMutation({ mutationFn: signOut });

  return (
    <div className={styles.frame}>
      <header className={styles.sidebar}>
        <a className={styles.skip} href="#content">
          Skip to content
        </a>
        <div className={styles.brand}>
          <Brand subtitle={clinic.name} />
        </div>
        <nav className={styles.links} aria-label="Sections">
          {SECTIONS.map(({ to, label, Icon }) => (
            <NavLink key={to} to={to} className={styles.link}>
              <Icon aria-hidden />
              {label}
            </NavLink>
          ))}
        </nav>
        <div className={styles.account}>
          {signingOut.error && (
            <Notice tone="warning" role="alert" title="Still signed in">
              {signingOut.error.message}
            </Notice>
          )}
          <Hint>{staff.name}</Hint>
          <button type="button" className={styles.link} onClick={() => signingOut.mutate()}>
            <IoLogOutOutline aria-hidden />
            Sign out
          </button>
        </div>
      </header>
      <main id="content" className={styles.main} tabIndex={-1}>
        <RestoreNotice />
        <Outlet />
      </main>
      <ScrollRestoration />
    </div>
  );
}
