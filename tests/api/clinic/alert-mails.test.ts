import { sendAlertMails } from '@smidgen/api/src/jobs/send-alert-mails';
import { actionDoneAt, reactionAt } from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { record, setUpApi } from '../harness';
import { daysAgo, newPatient } from './portal';

const api = setUpApi('PostgreSQL');

const DETAILS = { name: 'Riverside Allergy', phone: '202 555 0142' };
const severe = reactionAt(daysAgo(0), { tier: 'severe' });
const injection = actionDoneAt(daysAgo(0), { medicationKind: 'epinephrine' });

function runJob(mailer = api.services.mailer) {
  return sendAlertMails({ ...api.services, database: api.database, mailer });
}

async function afterPushOf(reaction, alertEmail = ' Alerts@Riverside.example ') {
  const { staff, phone } = await newPatient(api);
  await staff.put('/clinic', { ...DETAILS, alertEmail }).expect(204);
  await phone.push(record('entry', reaction));
  return { staff, phone };
}

test.each([
  ['a severe reaction', severe, 1],
  [
    'epinephrine',
    reactionAt(daysAgo(0), { actionsDone: [injection], holdCause: 'epinephrine' }),
    1,
  ],
  ['a moderate reaction', reactionAt(daysAgo(0), { tier: 'moderate' }), 0],
  ['last year’s severe reaction, sent again', reactionAt(daysAgo(365), { tier: 'severe' }), 0],
])('the alert mails for %s', async (_case, reaction, count) => {
  await afterPushOf(reaction);

  await runJob();

  expect(api.sentMail.map(({ to }) => to)).toEqual(Array(count).fill('alerts@riverside.example'));
});

test('the mail holds no name and no health detail', async () => {
  await afterPushOf(severe);

  await runJob();

  expect(JSON.stringify(api.sentMail[0])).not.toMatch(/maya|severe|reaction|epinephrine/i);
});

test('a reaction is mailed once, however often it is edited', async () => {
  const { phone } = await afterPushOf(severe);
  await runJob();

  await phone.push(record('entry', { ...severe, outcome: 'hospital' }, 2));
  api.advance({ hours: 1 });
  await runJob();

  expect(api.sentMail).toHaveLength(1);
});

test('two server processes send one mail', async () => {
  await afterPushOf(severe);

  await Promise.all([runJob(), runJob()]);

  expect(api.sentMail).toHaveLength(1);
});

test('a mail that failed is sent a minute later', async () => {
  await afterPushOf(severe);
  await runJob({ send: () => Promise.reject(new Error('Refused')) });

  api.advance({ minutes: 1 });
  await runJob();

  expect(api.sentMail).toHaveLength(1);
});

test('an address that is added later gets no mail about earlier reactions', async () => {
  const { staff } = await afterPushOf(severe, '');

  await staff.put('/clinic', { ...DETAILS, alertEmail: 'alerts@riverside.example' }).expect(204);
  await runJob();

  expect(api.sentMail).toEqual([]);
});

test('families never get the alert address', async () => {
  const { phone } = await afterPushOf(severe);

  expect(JSON.stringify(await phone.pull())).not.toContain('riverside.example');
});
