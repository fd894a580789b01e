import type { PortalServices } from '../clinic/context';
import { refreshRows } from '../clinic/patient-list/refresh-rows';
import { clinicContact, clinics } from '../db/schema';

/** Every row goes stale at midnight. This spares the first nurse of the morning the wait. */
export async function refreshPatientLists(
  services: PortalServices & { buildId: string },
  signal: AbortSignal,
): Promise<void> {
  for (const clinic of await services.database.select(clinicContact).from(clinics)) {
    if (signal.aborted) return;
    await refreshRows({ ...services, clinic }, signal);
  }
}
