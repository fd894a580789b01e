import { readFile } from 'node:fs/promises';
import { push } from '@smidgen/api/src/services/sync/push';
import { addLinkedFamily } from '@smidgen/dev/local-api/seed-clinic';
import {
  ILLNESS_HALVES,
  aChart,
  aClinicPlan,
  dailyDoses,
  reactionAt,
  removed,
  takenAt,
} from '@smidgen/dev/samples';
import { TZDate } from '@date-fns/tz';
import { parse } from 'csv-parse/sync';
import { addPatient, at, expect, logRows, press, test } from './harness';

test('a reduced dose shows both amounts and the reason', async ({ page, admin }) => {
  const facts = { status: 'reduced', advisedMg: 10, takenMg: 10, reasons: [ILLNESS_HALVES] };

  await page.goto(await addPatient(admin, { entries: [takenAt(at('06T19:15'), facts)] }));

  await expect(logRows(page).getByRole('cell')).toHaveText([
    'Reduced',
    '10 / 20 mg',
    'Illness or fever: reduce 50%',
    '7:15 PM',
  ]);
});

test('an entry keeps the time of the place where it was made', async ({ page, admin }) => {
  const inLosAngeles = new TZDate(2027, 0, 5, 22, 0, 'America/Los_Angeles');

  await page.goto(await addPatient(admin, { entries: [takenAt(inLosAngeles)] }));

  await expect(logRows(page).getByRole('rowheader')).toHaveText('Tue Jan 5, 10:00 PM');
});

test('the chart is described in words', async ({ page, admin }) => {
  await page.goto(await addPatient(admin, { entries: dailyDoses(5, at('06T19:00')) }));

  await expect(page.getByRole('img', { name: 'Dose chart' })).toHaveAccessibleName(
    /5\sdoses of 20\smg/,
  );
});

test('an edited entry shows what it said before', async ({ page, admin }) => {
  const dose = takenAt(at('06T19:00'));
  const clinicPlan = aClinicPlan();
  const { account } = await addLinkedFamily(admin, [aChart({ clinicPlan, entries: [dose] })]);
  const edited = { ...dose, takenMg: 15, status: 'reduced', editedAt: dose.createdAt };
  await push(admin, account.id, [{ type: 'entry', revision: 2, data: edited }]);
  await page.goto(`/patients/${clinicPlan.linkId}`);

  await page.getByText('See 1 earlier version').click();

  await expect(logRows(page).getByRole('listitem')).toContainText('Taken 20 / 20 mg');
});

test('an entry that the family deleted stays, marked as removed', async ({ page, admin }) => {
  await page.goto(await addPatient(admin, { entries: [removed(takenAt(at('07T08:00')))] }));

  await expect(logRows(page)).toContainText('Removed');
});

test('the log can be narrowed to reactions', async ({ page, admin }) => {
  const entries = [takenAt(at('06T19:00')), reactionAt(at('06T19:20'))];
  await page.goto(await addPatient(admin, { entries }));

  await press(page, 'Reactions');

  await expect(logRows(page)).toHaveText([/Mild reaction/]);
});

test('the log can be narrowed to days typed on the keyboard', async ({ page, admin }) => {
  await page.goto(await addPatient(admin, { entries: dailyDoses(5, at('06T19:00')) }));

  await page.getByLabel('First day').pressSequentially('01032027');
  await page.getByLabel('Last day').pressSequentially('01042027');

  await expect(logRows(page)).toHaveText([/Jan\s4/, /Jan\s3/]);
});

test('a last day before the first is explained', async ({ page, admin }) => {
  await page.goto(await addPatient(admin));

  await page.getByLabel('First day').fill('2027-01-05');
  await page.getByLabel('Last day').fill('2027-01-02');

  await expect(page.getByLabel('Last day')).toHaveAccessibleDescription(
    /can’t be before the first/,
  );
});

test('an awkward note comes back from the downloaded CSV as one text cell', async ({
  page,
  admin,
}) => {
  const note = '=1+1, "crème"\nsecond line';
  await page.goto(await addPatient(admin, { entries: [takenAt(at('06T19:00'), { note })] }));
  const downloading = page.waitForEvent('download');

  await press(page, 'Export CSV');

  const download = await downloading;
  const [, dose] = parse(await readFile(await download.path()), { bom: true });
  expect(dose).toContain(`'${note}`);
});

test('a reviewed reaction no longer needs review', async ({ page, admin }) => {
  await page.goto(await addPatient(admin, { entries: [reactionAt(at('07T09:00'))] }));

  await press(page, 'Mark reviewed');
  await expect(page.getByText('Marked reviewed')).toBeVisible();
  await press(page, 'Patients');

  await expect(page.getByRole('button', { name: 'Needs review 0' })).toBeVisible();
});
