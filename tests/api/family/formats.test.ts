import { logEntries, syncRecords } from '@smidgen/api/src/db/schema';
import { RECORD_FORMAT } from '@smidgen/core';
import { expect, test } from 'vitest';
import { aDose, dataIn, maya, newPhone, setUpApi } from '../harness';

const api = setUpApi('PostgreSQL');

test('a stored row names its format, whichever way it was written', async () => {
  const phone = await newPhone(api);

  await phone.push(maya);
  await phone.push(aDose());

  const rows = await api.database.select().from(syncRecords);
  expect(rows.map(({ format }) => format)).toEqual([RECORD_FORMAT, RECORD_FORMAT]);
});

test('a push in a later format gets a temporary error, and stores nothing', async () => {
  const phone = await newPhone(api);

  const response = await phone.post('/sync', { format: RECORD_FORMAT + 1, records: [maya] });

  expect(response).toMatchObject({ status: 503, body: { code: 'server_outdated' } });
  expect((await phone.pull()).records).toEqual([]);
});

test('a row that a later release wrote is not misread', async () => {
  const phone = await newPhone(api);
  await phone.push(maya, aDose());
  await api.database.update(logEntries).set({ format: RECORD_FORMAT + 1 });

  expect(await phone.get('/sync')).toMatchObject({
    status: 503,
    body: { code: 'server_outdated' },
  });
});

test('stored JSON goes through its schema when it is read', async () => {
  const dose = aDose();
  const phone = await newPhone(api);
  await phone.push(maya, dose);
  await api.database.update(logEntries).set({ data: { ...dose.data, note: '  With yogurt ' } });

  expect(dataIn(await phone.pull(), 'entry')).toMatchObject([{ note: 'With yogurt' }]);
});
