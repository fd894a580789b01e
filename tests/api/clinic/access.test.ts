import { createApp } from '@smidgen/api/src/app';
import { createPortalRouter } from '@smidgen/api/src/clinic/router';
import { takenAt, THEO_ID } from '@smidgen/dev/samples';
import { beforeEach, expect, test } from 'vitest';
import { edited, newPhone, record, setUpApi, tablesHolding, theo } from '../harness';
import { daysAgo, newAdmin, newColleague, newPatient, TODAY, unlink } from './portal';
import { asBrowser, asPhone, clinicWithEverything, ROUTES, type Route } from './routes';

const api = setUpApi('PostgreSQL');

// The health route gives the database 2 seconds, which a busy machine can pass.
beforeEach(() => {
  api.services.repositories.checkHealth = async () => {};
});

function mountedIn(router, prefix = ''): string[] {
  return router.stack.flatMap(({ route, handle }) => {
    if (!route) return handle.stack ? mountedIn(handle, prefix) : [];
    return Object.keys(route.methods).map(
      (method) => `${method.toUpperCase()} ${prefix}${route.path}`,
    );
  });
}

function expectedStatuses({ isFor, status, forOthers }: Route) {
  const refused = isFor === 'anyone' ? status : 401;
  const roles = [
    'signedOut',
    'anotherFamily',
    'anotherClinic',
    'removedStaff',
    'thisFamily',
    'thisClinic',
  ];
  const statuses = Object.fromEntries(roles.map((role) => [role, refused]));

  if (isFor === 'anyone') return statuses;
  if (isFor === 'family') return { ...statuses, thisFamily: status, anotherFamily: forOthers };
  return { ...statuses, thisClinic: status, anotherClinic: forOthers };
}

async function outsidersOf(admin) {
  const removed = await newColleague(api, admin, { role: 'admin' });
  await admin.delete(`/staff/${removed.id}`).expect(204);
  return {
    signedOut: {},
    anotherFamily: asPhone(await newPhone(api)),
    anotherClinic: asBrowser(await newAdmin(api, 'Hillside Allergy')),
    removedStaff: asBrowser(removed),
  };
}

test('the table of routes misses none that is mounted', () => {
  const mounted = [
    ...mountedIn(createApp(api.services).router),
    ...mountedIn(createPortalRouter(api.services, api.database), '/portal-api'),
  ];

  expect(ROUTES.map(({ name }) => name).sort()).toEqual(mounted.sort());
});

test.each(ROUTES.map((route) => [route.name, route.isFor, route]))(
  '%s is for %s, and lets no outsider see or change a patient',
  async (_name, _isFor, route: Route) => {
    const { admin, nurse, phone, call } = await clinicWithEverything(api);
    const { cursor } = await phone.pull();
    const statuses = {};

    for (const [role, headers] of Object.entries(await outsidersOf(admin))) {
      const response = await call(route, headers);
      statuses[role] = response.status;
      expect(response.text, role).not.toContain('Private');
    }
    expect(await phone.pull(cursor)).toMatchObject({ records: [], deletedPatientIds: [] });

    const thisFamily = (await call(route, asPhone(phone))).status;
    const thisClinic = (await call(route, asBrowser(route.isFor === 'staff' ? nurse : admin)))
      .status;
    expect({ ...statuses, thisFamily, thisClinic }).toEqual(expectedStatuses(route));
  },
);

test('a staff member who is no admin is refused on every admin route', async () => {
  const { nurse, call } = await clinicWithEverything(api);

  expect.hasAssertions();
  for (const route of ROUTES.filter(({ isFor }) => isFor === 'admin')) {
    expect((await call(route, asBrowser(nurse))).status, route.name).toBe(403);
  }
});

test('after an unlink, the patient is missing on every route of the former clinic', async () => {
  const { admin, phone, call } = await clinicWithEverything(api);

  await unlink(phone);

  expect.hasAssertions();
  for (const route of ROUTES.filter(({ name }) => name.includes('/portal-api/patients/:id'))) {
    expect((await call(route, asBrowser(admin))).status, route.name).toBe(404);
  }
});

test('another clinic cannot finish a follow-up by naming it under a patient of its own', async () => {
  const [ours, theirs] = [await newPatient(api), await newPatient(api)];
  await ours.staff.post(`${ours.path}/staff-notes`, { followUpOn: TODAY }).expect(200);
  const { followUps } = await ours.read();

  await theirs.staff.post(`${theirs.path}/follow-up-done`, { noteId: followUps[0].id }).expect(200);

  expect((await ours.read()).followUps).toEqual(followUps);
});

test('a clinic cannot read a sibling’s entry by asking for its earlier versions', async () => {
  const { staff, phone, path } = await newPatient(api, { entries: [takenAt(daysAgo(0))] });
  const theosDose = record('entry', takenAt(daysAgo(0), { patientId: THEO_ID, note: 'Private' }));
  await phone.push(theo, theosDose, edited(theosDose, { note: 'Private too' }));
  expect(await tablesHolding(api.database, 'Private')).toContain('log_entry_versions');

  const response = await staff.get(`${path}/log?allVersionsOf=${theosDose.data.id}`).expect(200);

  expect(response.text).not.toContain('Private');
});
