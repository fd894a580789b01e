import type { Instant } from '../model';

export const AUDIT_LABELS = {
  signed_in: 'Signed in',
  reset_password: 'Reset their password',
  joined: 'Accepted their invitation',
  invited_staff: 'Invited a staff member',
  changed_role: 'Changed a role',
  removed_staff: 'Removed a staff member',
  changed_clinic: 'Changed the clinic’s details',
  viewed_patients: 'Viewed the list of patients',
  viewed_patient: 'Viewed a patient',
  exported_log: 'Exported the log',
  marked_reviewed: 'Marked an item reviewed',
  changed_protocol: 'Changed the protocol or rules',
  changed_action_plan: 'Changed the action plan',
  changed_medications: 'Changed the medications',
  changed_step: 'Changed the step',
  paused: 'Paused dosing',
  resumed: 'Resumed dosing',
  released_hold: 'Released a hold',
  unlinked: 'Unlinked a patient',
  created_template: 'Created a template',
  changed_template: 'Changed a template',
  deleted_template: 'Deleted a template',
  created_link_code: 'Made a link code',
  revoked_link_code: 'Revoked a link code',
} as const;
export type AuditAction = keyof typeof AUDIT_LABELS;

export interface AuditEvent {
  id: number;
  at: Instant;
  staffName: string;
  action: AuditAction;
  /** Whom or what it concerned, fit for the screen: a patient, a colleague or a template. */
  subject: string | null;
  /** Set while that patient is still linked. */
  linkId: string | null;
}
