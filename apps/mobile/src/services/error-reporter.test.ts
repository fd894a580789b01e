import { createMemoryStorage } from '@smidgen/dev/stand-ins/memory-storage';
import { expect, test } from 'vitest';
import { createErrorReporter, formatReports } from './error-reporter';

function aReporter(storage = createMemoryStorage()) {
  const clock = { now: () => new Date('2027-01-07T19:30Z') };
  return createErrorReporter({ storage, clock, appVersion: '1.2.3' });
}

test('a report says when, where and what type of error, also after a restart', async () => {
  const storage = createMemoryStorage();
  const errors = aReporter(storage);

  errors.report('render', new TypeError('No'));
  await errors.list();

  expect(formatReports(await aReporter(storage).list())).toMatch(
    /^2027-01-07T19:30:00.000Z Smidgen 1.2.3 render\nTypeError\n +at .*error-reporter.test/,
  );
});

test.each([
  ['a message', new Error('Maya took 20 mg')],
  ['a message that looks like a stack', new Error('Note:\n    at Maya’s house 19:30:00')],
  ['a cause', new Error('Failed', { cause: new Error('Maya') })],
  ['thrown text', 'Maya'],
  ['a thrown record', { name: 'Maya' }],
])('%s is never stored', async (_, error) => {
  const storage = createMemoryStorage();
  const errors = aReporter(storage);

  errors.report('action', error);

  expect(await errors.list()).toHaveLength(1);
  expect([...storage.values.values()].join()).not.toContain('Maya');
});

test('an error that repeats does not push out the others', async () => {
  const errors = aReporter();

  errors.report('render', new Error());
  for (let count = 0; count < 50; count += 1) errors.report('action', new Error());

  expect(await errors.list()).toMatchObject([{ source: 'render' }, { source: 'action' }]);
});

test('only the latest 20 are kept', async () => {
  const errors = aReporter();

  for (let count = 1; count <= 25; count += 1) {
    errors.report('action', Object.assign(new Error(), { name: `Error${count}` }));
  }

  const reports = await errors.list();
  expect(reports).toHaveLength(20);
  expect(reports[0].trace).toMatch(/^Error6\n/);
});

test('when storage fails, reports stay in memory', async () => {
  const errors = aReporter(
    Object.assign(createMemoryStorage(), { failReads: /./, failWrites: /./ }),
  );

  errors.report('storage-write', new Error());

  expect(await errors.list()).toHaveLength(1);
});
