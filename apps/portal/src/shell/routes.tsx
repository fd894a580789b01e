import { Navigate, type RouteObject } from 'react-router';
import { Loading } from '../components/feedback/Loading';
import { NotFoundPage } from '../components/feedback/NotFoundPage';
import { PatientsPage } from '../features/patients/PatientsPage';
import { AcceptInvitationPage } from '../features/session/AcceptInvitationPage';
import { ResetPasswordPage } from '../features/session/ResetPasswordPage';
import { SessionGate } from '../features/session/SessionGate';
import { CrashPage } from './CrashPage';
import { Frame } from './Frame';
import type * as LazyPages from './lazy-pages';

function lazyPage(name: keyof typeof LazyPages): RouteObject['lazy'] {
  return async () => ({ Component: (await import('./lazy-pages'))[name] });
}

const STAFF_PAGES: RouteObject[] = [
  { index: true, element: <Navigate to="/patients" replace /> },
  { path: 'patients', Component: PatientsPage },
  {
    path: 'patients/:linkId',
    lazy: lazyPage('PatientPage'),
    children: [
      { index: true, lazy: lazyPage('LogTab') },
      { path: 'protocol', lazy: lazyPage('ProtocolTab') },
      { path: 'rules', lazy: lazyPage('RulesTab') },
      { path: 'action-plan', lazy: lazyPage('ActionPlanTab') },
      { path: 'medications', lazy: lazyPage('MedicationsTab') },
    ],
  },
  { path: 'protocols', lazy: lazyPage('ProtocolsPage') },
  { path: 'protocols/:templateId', lazy: lazyPage('ProtocolPage') },
  { path: 'action-plans', lazy: lazyPage('ActionPlansPage') },
  { path: 'action-plans/:templateId', lazy: lazyPage('ActionPlanPage') },
  { path: 'link-codes', lazy: lazyPage('LinkCodesPage') },
  { path: 'link-codes/new', lazy: lazyPage('NewLinkCodePage') },
  {
    path: 'clinic',
    lazy: lazyPage('ClinicPage'),
    children: [
      { index: true, lazy: lazyPage('StaffTab') },
      { path: 'audit', lazy: lazyPage('AuditTab') },
    ],
  },
  { path: '*', Component: NotFoundPage },
];

export const ROUTES: RouteObject[] = [
  {
    ErrorBoundary: CrashPage,
    HydrateFallback: Loading,
    children: [
      { path: 'accept-invitation', Component: AcceptInvitationPage },
      { path: 'reset-password', Component: ResetPasswordPage },
      {
        element: (
          <SessionGate>
            <Frame />
          </SessionGate>
        ),
        children: STAFF_PAGES,
      },
    ],
  },
];
