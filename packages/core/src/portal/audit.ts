import { z } from 'zod';
import { LIMITS, instantSchema, optionalText, type Instant } from '../model';
import { pageQuerySchema } from './paging';

export const AUDIT_ACTIONS = {
  signed_in: { label: 'Signed in', group: 'staff' },
  reset_password: { label: 'Reset their password', group: 'staff' },
  joined: { label: 'Accepted their invitation', group: 'staff' },
  invited_staff: { label: 'Invited a staff member', group: 'staff' },
  changed_role: { label: 'Changed a role', group: 'staff' },
  removed_staff: { label: 'Removed a staff member', group: 'staff' },
  changed_clinic: { label: 'Changed the clinic’s details', group: 'staff' },
  checked_after_restore: { label: 'Checked the clinic after a restore', group: 'staff' },
  viewed_patients: { label: 'Viewed the list of patients', group: 'views' },
  viewed_patient: { label: 'Viewed a patient', group: 'views' },
  exported_log: { label: 'Exported the log', group: 'views' },
  printed_summary: { label: 'Printed the summary', group: 'views' },
  marked_reviewed: { label: 'Marked an item reviewed', group: 'care' },
  changed_protocol: { label: 'Changed the protocol or rules', group: 'care' },
  changed_action_plan: { label: 'Changed the action plan', group: 'care' },
  changed_medications: { label: 'Changed the medications', group: 'care' },
  changed_step: { label: 'Changed the step', group: 'care' },
  recorded_visit: { label: 'Recorded a visit', group: 'care' },
  undid_visit: { label: 'Undid a visit', group: 'care' },
  set_next_visit: { label: 'Set the next visit', group: 'care' },
  set_lower_dose: { label: 'Set a lower dose', group: 'care' },
  added_staff_note: { label: 'Added a staff note', group: 'care' },
  finished_follow_up: { label: 'Marked a follow-up done', group: 'care' },
  changed_contact: { label: 'Changed a patient’s details', group: 'care' },
  paused: { label: 'Paused dosing', group: 'care' },
  resumed: { label: 'Resumed dosing', group: 'care' },
  released_hold: { label: 'Released a hold', group: 'care' },
  unlinked: { label: 'Unlinked a patient', group: 'links' },
  created_template: { label: 'Created a template', group: 'templates' },
  changed_template: { label: 'Changed a template', group: 'templates' },
  deleted_template: { label: 'Deleted a template', group: 'templates' },
  created_link_code: { label: 'Made a link code', group: 'links' },
  revoked_link_code: { label: 'Revoked a link code', group: 'links' },
} as const;
export type AuditAction = keyof typeof AUDIT_ACTIONS;

export const AUDIT_FILTERS = ['all', 'care', 'views', 'links', 'templates', 'staff'] as const;

export const auditQuerySchema = pageQuerySchema.extend({
  filter: z.enum(AUDIT_FILTERS, 'Choose one of the filters.').default('all'),
  /** Part of the name of a staff member or a patient. */
  search: optionalText(LIMITS.nameCharacters).default(''),
  since: instantSchema.optional(),
  until: instantSchema.optional(),
});
export type AuditQuery = z.infer<typeof auditQuerySchema>;

export interface AuditEvent {
  id: number;
  at: Instant;
  staffName: string;
  action: AuditAction;
  /** Whom or what it concerned, as display text: a patient, a colleague or a template. */
  subject: string | null;
  /** What was set, a line for each part. */
  detail: string | null;
  /** Set while that patient is still linked. */
  linkId: string | null;
}
