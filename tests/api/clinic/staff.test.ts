import { staff } from '@smidgen/api/src/db/schema';
import { STAFF_PER_CLINIC } from '@smidgen/core';
import { describe, expect, test } from 'vitest';
import { lastMailedToken, post, setUpApi, tablesHolding, times } from '../harness';
import { newAdmin, newColleague, signIn } from './portal';

const api = setUpApi('PostgreSQL');
const IVY = { name: 'Ivy Lund', email: 'ivy@example.com', role: 'member' };
const PASSWORD = 'a password of her own';

const accept = (token) =>
  post(api, '/portal-api/invitations/accept', { token, password: PASSWORD });

describe('an invitation', () => {
  async function invited() {
    const admin = await newAdmin(api);
    await admin.post('/staff', IVY).expect(204);
    const { id } = (await admin.read('/clinic')).staff.find(({ email }) => email === IVY.email);
    return { admin, id, token: lastMailedToken(api) };
  }

  test('shows who is invited, and to which clinic', async () => {
    const { token } = await invited();

    await post(api, '/portal-api/invitations/preview', { token }).expect(200, {
      name: IVY.name,
      email: IVY.email,
      clinicName: 'Riverside Allergy',
    });
  });

  test('sets the password once', async () => {
    const { token } = await invited();

    await accept(token).expect(200);

    await signIn(api, IVY.email, PASSWORD).expect(200);
    await accept(token).expect(410);
  });

  test('is stored only as a hash', async () => {
    const { token } = await invited();

    expect(await tablesHolding(api.database, token)).toEqual([]);
  });

  test('that is sent again ends the earlier link', async () => {
    const { admin, id, token } = await invited();

    await admin.post(`/staff/${id}/invitation`).expect(204);

    await accept(token).expect(410);
    await accept(lastMailedToken(api)).expect(200);
  });

  test('ends when the person is removed', async () => {
    const { admin, id, token } = await invited();

    await admin.delete(`/staff/${id}`).expect(204);

    await accept(token).expect(410);
  });

  test('cannot be taken over by another clinic', async () => {
    const { token } = await invited();
    const otherAdmin = await newAdmin(api, 'Hillside Allergy');

    await otherAdmin.post('/staff', { ...IVY, role: 'admin' }).expect(409);

    expect((await accept(token)).body).toMatchObject({
      staff: IVY,
      clinic: { name: 'Riverside Allergy' },
    });
  });

  test('that has expired no longer keeps the person from another clinic', async () => {
    await invited();
    api.advance({ days: 7 });
    const otherAdmin = await newAdmin(api, 'Hillside Allergy');

    await otherAdmin.post('/staff', IVY).expect(204);

    expect((await accept(lastMailedToken(api))).body.clinic.name).toBe('Hillside Allergy');
  });

  test('whose email fails says so, and stays listed to be sent again', async () => {
    const admin = await newAdmin(api);
    api.services.mailer.send = () => Promise.reject(new Error('The mail server is down.'));

    const response = await admin.post('/staff', IVY).expect(502);

    expect(response.body.message).toContain('its email could not be sent');
    expect((await admin.read('/clinic')).staff).toContainEqual(expect.objectContaining(IVY));
  });
});

describe('admins', () => {
  test('the last one can be neither removed nor made a member, even with another invited', async () => {
    const admin = await newAdmin(api);
    await admin.post('/staff', { ...IVY, role: 'admin' });

    await admin.delete(`/staff/${admin.id}`).expect(409);
    await admin.put(`/staff/${admin.id}/role`, { role: 'member' }).expect(409);

    expect((await admin.read('/session')).staff.role).toBe('admin');
  });

  test('of two who leave at once, one has to stay', async () => {
    const first = await newAdmin(api);
    const admins = [first, await newColleague(api, first, { role: 'admin' })];

    const responses = await Promise.all(admins.map((admin) => admin.delete(`/staff/${admin.id}`)));

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  });

  test('a new role takes effect without signing in again', async () => {
    const admin = await newAdmin(api);
    const colleague = await newColleague(api, admin, { role: 'admin' });

    await admin.put(`/staff/${colleague.id}/role`, { role: 'member' }).expect(204);

    await colleague.get('/audit').expect(403);
  });

  test('someone whom they removed cannot sign in', async () => {
    const admin = await newAdmin(api);
    const nurse = await newColleague(api, admin);

    await admin.delete(`/staff/${nurse.id}`).expect(204);

    await signIn(api, nurse.email).expect(401);
  });
});

test('an invitation past the limit of staff is refused', async () => {
  const admin = await newAdmin(api);
  const others = times(STAFF_PER_CLINIC - 1, () => ({ ...IVY, clinicId: admin.context.clinic.id }));
  await api.database
    .insert(staff)
    .values(others.map((it, index) => ({ ...it, email: `${index}@example.com` })));

  const response = await admin.post('/staff', IVY).expect(409);

  expect(response.body.code).toBe('too_many_staff');
});
