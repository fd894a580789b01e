import type { StaffRole } from '@smidgen/core';

export const ROLE_LABELS: Record<StaffRole, string> = { member: 'Staff', admin: 'Admin' };

export const ROLES_HINT =
  'All staff can see and change every patient’s plan. Admins also manage staff and read the audit list.';
