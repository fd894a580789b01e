import { readFile } from 'node:fs/promises';
import { pushEdit } from '@smidgen/dev/local-api/seed-charts';
import { addLinkedFamily } from '@smidgen/dev/local-api/seed-clinic';
import {
  aChart,
  aClinicPlan,
  dailyDoses,
  local,
  reactionAt,
  reducedAt,
  removed,
  takenAt,
} from '@smidgen/dev/samples';
import { TZDate } from '@date-fns/tz';
import { parse } from 'csv-parse/sync';
import { addPatient, expect, logRows, press, test } from '../harness';

/** Waits for the chart too, which moves the log and its buttons down as it loads. */
async function openLog(page, path) {
  await page.goto(path);
  await expect(page.getByLabel('Chart period')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

test('a reduced dose shows both amounts and the reason', async ({ page, admin }) => {
  await openLog(page, await addPatient(admin, { entries: [reducedAt(local('Wed 19:15'))] }));

  await expect(logRows(page).getByRole('cell')).toHaveText([
    'Reduced',
    'Peanut 10 / 20 mg',
    'Illness or fever: reduce 50%',
    /^Family/,
  ]);
});

test('an entry keeps the time of the place where it was made', async ({ page, admin }) => {
  const inLosAngeles = new TZDate(2027, 0, 5, 22, 0, 'America/Los_Angeles');

  await openLog(page, await addPatient(admin, { entries: [takenAt(inLosAngeles)] }));

  await expect(logRows(page).getByRole('rowheader')).toHaveText('Tue Jan 5, 10:00 PM');
});

test('the chart is described in words', async ({ page, admin }) => {
  await openLog(page, await addPatient(admin, { entries: dailyDoses(5, local('Wed 19:00')) }));

  await expect(page.getByRole('img', { name: 'Dose chart' })).toHaveAccessibleName(
    /5\sdoses of 20\smg/,
  );
});

test('an edited entry shows what it said before', async ({ page, admin }) => {
  const dose = takenAt(local('Wed 19:00'));
  const clinicPlan = aClinicPlan();
  const { account } = await addLinkedFamily(admin, [aChart({ clinicPlan, entries: [dose] })]);
  const edited = {
    ...dose,
    foods: [{ ...dose.foods[0], takenMg: 15 }],
    status: 'reduced',
    editedAt: dose.createdAt,
  };
  await pushEdit(admin, account.id, edited);
  await openLog(page, `/patients/${clinicPlan.linkId}`);

  await page.getByText('See 1 earlier version').click();

  await expect(logRows(page).getByRole('listitem')).toContainText('Taken Peanut 20 / 20 mg');
});

test('an entry that the family deleted stays, marked as removed', async ({ page, admin }) => {
  await openLog(page, await addPatient(admin, { entries: [removed(takenAt(local('Thu 08:00')))] }));

  await expect(logRows(page)).toContainText('Removed');
});

test('the log can be narrowed to reactions', async ({ page, admin }) => {
  const entries = [takenAt(local('Wed 19:00')), reactionAt(local('Wed 19:20'))];
  await openLog(page, await addPatient(admin, { entries }));

  await press(page, 'Reactions');

  await expect(logRows(page)).toHaveText([/Mild reaction/]);
});

test('the log can be narrowed to days typed on the keyboard', async ({ page, admin }) => {
  await openLog(page, await addPatient(admin, { entries: dailyDoses(5, local('Wed 19:00')) }));

  await page.getByLabel('First day').pressSequentially('01032027');
  await page.getByLabel('Last day').pressSequentially('01042027');

  await expect(logRows(page)).toHaveText([/Jan\s4/, /Jan\s3/]);
});

test('a last day before the first is explained', async ({ page, admin }) => {
  await openLog(page, await addPatient(admin));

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
  await openLog(
    page,
    await addPatient(admin, { entries: [takenAt(local('Wed 19:00'), { note })] }),
  );
  const downloading = page.waitForEvent('download');

  await press(page, 'Export CSV');

  const download = await downloading;
  const [, dose] = parse(await readFile(await download.path()), { bom: true });
  expect(dose).toContain(`'${note}`);
});

test('Print summary hands the summary to the browser’s printer', async ({ page, admin }) => {
  await openLog(page, await addPatient(admin, { entries: dailyDoses(5, local('Wed 19:00')) }));
  const printed = page.evaluate(
    () =>
      new Promise((resolve) => {
        const replacePrinter = ({ target }) => {
          if (target.contentWindow)
            target.contentWindow.print = () => resolve(target.contentDocument.title);
        };
        document.addEventListener('load', replacePrinter, { capture: true });
      }),
  );

  await press(page, 'Print summary');

  expect(await printed).toMatch(/^Visit summary for Maya/);
});

test('a reviewed reaction no longer needs review', async ({ page, admin }) => {
  await openLog(page, await addPatient(admin, { entries: [reactionAt(local('Thu 09:00'))] }));

  await press(page, 'Mark reviewed');
  await press(page.getByRole('dialog'), 'Mark reviewed');
  await expect(page.getByText('Marked reviewed')).toBeVisible();
  await press(page, 'Patients');

  await expect(page.getByRole('button', { name: 'Needs review 0' })).toBeVisible();
});
