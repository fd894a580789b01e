import { SEEDED_PASSWORD } from '@smidgen/dev/local-api/seed';
import { describe, expect, onTestFinished, test } from 'vitest';
import { newPatient } from '../clinic/portal';
import {
  aDose,
  lastMailedCode,
  maya,
  newPhone,
  post,
  secondPhone,
  setUpApi,
  tablesHolding,
} from '../harness';

const email = 'dana@example.com';

describe('what the server writes down', () => {
  const api = setUpApi('PostgreSQL');
  const lines = () => api.logLines.map((line) => JSON.parse(line));

  async function useEverySecret() {
    const phone = await secondPhone(api, await newPhone(api, { email }));
    await post(api, '/auth/refresh', { refreshToken: phone.refreshToken }).expect(200);
    await post(api, '/auth/reset-request', { email }).expect(204);
    await phone.push(maya, aDose());
    const code = lastMailedCode(api);
    return [SEEDED_PASSWORD, phone.accessToken, phone.refreshToken.split('.').at(-1), code];
  }

  test('a request is logged by the pattern of its route', async () => {
    const phone = await newPhone(api);

    await phone.delete(`/patients/${maya.data.id}`);

    expect(lines()).toMatchObject([{ method: 'DELETE', route: '/patients/:id', status: 204 }]);
  });

  test('the log holds no password, token, code, email or health data', async () => {
    const secrets = await useEverySecret();

    for (const text of [...secrets, email, 'Maya', 'Peanut']) {
      expect(api.logLines.join('')).not.toContain(text);
    }
  });

  test('the log holds no name that was searched for, and no cookie', async () => {
    const { staff } = await newPatient(api);

    await staff.read('/patients?search=Maya');

    expect(api.logLines.join('')).toContain('/patients');
    expect(api.logLines.join('')).not.toMatch(/Maya|smidgen_staff/);
  });

  test('the database holds no password, token or code', async () => {
    for (const secret of await useEverySecret()) {
      expect(await tablesHolding(api.database, secret)).toEqual([]);
    }
  });

  test('a failed query is logged by its code, and neither the log nor the answer quotes it', async () => {
    const phone = await newPhone(api);
    await api.database.execute('alter table patients add constraint broken check (false)');
    onTestFinished(() => api.database.execute('alter table patients drop constraint broken'));

    const response = await phone.post('/sync', { records: [maya] }).expect(500);

    expect(lines()[0]).toMatchObject({ msg: 'request failed', cause: { errorCode: '23514' } });
    expect(api.logLines.join('') + response.text).not.toContain('Maya');
  });
});
