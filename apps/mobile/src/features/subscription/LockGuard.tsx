import type { Lock } from '@smidgen/core';
import type { ComponentType, ReactElement } from 'react';
import { useAccess } from '../../store';
import { LockedPatientScreen } from './LockedPatientScreen';
import { LockedScreen } from './LockedScreen';

// What opens without a subscription, by the first part of the route's name.
// Any other screen is locked, however it was reached, and so is one that is added later.
const OPEN_APP_ROUTES = [
  'index',
  'welcome',
  'reset-password',
  'reaction',
  'subscription',
  'settings',
  'patients',
  '+not-found',
];
const OPEN_PATIENT_ROUTES = ['(tabs)', 'history', 'entries', 'reaction', 'past-reaction'];

interface ScreenLayoutProps {
  route: { name: string };
  children: ReactElement;
}

/** The `screenLayout` of the root navigator. */
export function lockAppScreens(props: ScreenLayoutProps): ReactElement {
  return <LockGuard {...props} openRoutes={OPEN_APP_ROUTES} Locked={LockedScreen} />;
}

/** The `screenLayout` of each navigator inside a patient. */
export function lockPatientScreens(props: ScreenLayoutProps): ReactElement {
  return <LockGuard {...props} openRoutes={OPEN_PATIENT_ROUTES} Locked={LockedPatientScreen} />;
}

interface LockGuardProps extends ScreenLayoutProps {
  openRoutes: string[];
  Locked: ComponentType<{ lock: Lock }>;
}

function LockGuard({ route, openRoutes, Locked, children }: LockGuardProps): ReactElement {
  const { lock } = useAccess();
  const section = route.name.replace(/\/.*/, '');
  return lock === null || openRoutes.includes(section) ? children : <Locked lock={lock} />;
}
