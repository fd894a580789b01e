import { addLinkedFamily } from '@smidgen/dev/local-api/seed-clinic';
import { aChart, aClinicPlan } from '@smidgen/dev/samples';

const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

/** Links Maya, on step 4 at 20 mg, and returns the path of her page. */
export async function addPatient(admin, { plan, sync, ...facts } = {}) {
  const chart = aChart({ clinicPlan: aClinicPlan(plan), ...facts });
  await addLinkedFamily(admin, [chart], { timeZone, ...sync });
  return `/patients/${chart.clinicPlan.linkId}`;
}

/** What the server holds for one of the portal's pages. */
export async function stored(page, path) {
  const response = await page.request.get(`/portal-api${path}`);
  return response.json();
}

/** A colleague's save, which the open page knows nothing of. */
export function saveMeanwhile(page, path, content) {
  const data = { version: 1, ...content };
  return page.request.put(`/portal-api${path}`, { data, failOnStatusCode: true });
}

export function logRows(page) {
  return page
    .getByRole('table', { name: 'Log' })
    .getByRole('row')
    .filter({ has: page.getByRole('cell') });
}
