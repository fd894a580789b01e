// These load together when the first of them is opened, which keeps sign-in and Patients small.

export { ActionPlanPage } from '../features/action-plans/ActionPlanPage';
export { ActionPlansPage } from '../features/action-plans/ActionPlansPage';
export { AuditTab } from '../features/clinic/AuditTab';
export { ClinicPage } from '../features/clinic/ClinicPage';
export { StaffTab } from '../features/clinic/StaffTab';
export { LinkCodesPage } from '../features/link-codes/LinkCodesPage';
export { NewLinkCodePage } from '../features/link-codes/NewLinkCodePage';
export { ActionPlanTab } from '../features/patient/ActionPlanTab';
export { MedicationsTab } from '../features/patient/MedicationsTab';
export { LogTab } from '../features/patient/overview/LogTab';
export { PatientPage } from '../features/patient/PatientPage';
export { ProtocolTab, RulesTab } from '../features/patient/ProtocolTabs';
export { ProtocolPage } from '../features/protocols/ProtocolPage';
export { ProtocolsPage } from '../features/protocols/ProtocolsPage';
