import type { StaffSession } from '@smidgen/core';
import type { Database } from '../db/database';
import type { Services } from '../services/services';

/** The portal runs on PostgreSQL only, so its actions query the database themselves. */
export interface PortalServices extends Services {
  database: Database;
}

/** What an action of a signed-in staff member gets. Each query is scoped to its `clinic`. */
export type StaffContext = PortalServices & StaffSession;
