import { Navigate, type RouteObject } from 'react-router';
import { NotFoundPage } from '../components/NotFoundPage';
import { ActionPlanPage } from '../features/action-plans/ActionPlanPage';
import { ActionPlansPage } from '../features/action-plans/ActionPlansPage';
import { AuditTab } from '../features/clinic/AuditTab';
import { ClinicPage } from '../features/clinic/ClinicPage';
import { StaffTab } from '../features/clinic/StaffTab';
import { LinkCodesPage } from '../features/link-codes/LinkCodesPage';
import { NewLinkCodePage } from '../features/link-codes/NewLinkCodePage';
import { LogTab } from '../features/log/LogTab';
import { ActionPlanTab } from '../features/patient/ActionPlanTab';
import { MedicationsTab } from '../features/patient/MedicationsTab';
import { PatientPage } from '../features/patient/PatientPage';
import { ProtocolTab, RulesTab } from '../features/patient/ProtocolTabs';
import { PatientsPage } from '../features/patients/PatientsPage';
import { ProtocolPage } from '../features/protocols/ProtocolPage';
import { ProtocolsPage } from '../features/protocols/ProtocolsPage';
import { AcceptInvitationPage } from '../features/session/AcceptInvitationPage';
import { ResetPasswordPage } from '../features/session/ResetPasswordPage';
import { SessionGate } from '../features/session/SessionGate';
import { CrashPage } from './CrashPage';
import { Frame } from './Frame';

const STAFF_PAGES: RouteObject[] = [
  { index: true, element: <Navigate to="/patients" replace /> },
  { path: 'patients', Component: PatientsPage },
  {
    path: 'patients/:linkId',
    Component: PatientPage,
    children: [
      { index: true, Component: LogTab },
      { path: 'protocol', Component: ProtocolTab },
      { path: 'rules', Component: RulesTab },
      { path: 'action-plan', Component: ActionPlanTab },
      { path: 'medications', Component: MedicationsTab },
    ],
  },
  { path: 'protocols', Component: ProtocolsPage },
  { path: 'protocols/:templateId', Component: ProtocolPage },
  { path: 'action-plans', Component: ActionPlansPage },
  { path: 'action-plans/:templateId', Component: ActionPlanPage },
  { path: 'link-codes', Component: LinkCodesPage },
  { path: 'link-codes/new', Component: NewLinkCodePage },
  {
    path: 'clinic',
    Component: ClinicPage,
    children: [
      { index: true, Component: StaffTab },
      { path: 'audit', Component: AuditTab },
    ],
  },
  { path: '*', Component: NotFoundPage },
];

export const ROUTES: RouteObject[] = [
  {
    ErrorBoundary: CrashPage,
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
