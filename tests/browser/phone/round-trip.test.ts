import { addAccount } from '@smidgen/dev/local-api/seed';
import {
  CANADIAN_LADDER,
  SUBLINGUAL_PEANUT,
  enterProtocol,
  expect,
  item,
  logRows,
  makeLinkCode,
  save,
  stored,
  test,
} from '../harness';
import { linkMaya, onPhone, openPatientHome, setOffline, signInFamily } from '../harness/phone';

test.use({ viewport: { width: 1440, height: 900 } });

/** The portal does not poll, so this reloads until the phone's entry has arrived. */
async function expectNewestEntry(page, patientPath, text) {
  await expect(async () => {
    await page.goto(patientPath);
    await expect(logRows(page).first()).toHaveText(text, { timeout: 10_000 });
  }).toPass({ timeout: 60_000 });
}

test('a reduce rule from the portal lowers the dose on the phone, and the dose comes back', async ({
  page,
  phone,
  admin,
}) => {
  const code = await makeLinkCode(page);
  await signInFamily(phone, await addAccount(admin));
  await linkMaya(phone, code);
  await page.goto('/');
  const maya = await page.getByRole('link', { name: 'Maya Ellis' }).getAttribute('href');
  await page.goto(`${maya}/rules`);
  await item(page, 'Rule 1').getByLabel('If yes').selectOption('Reduce');
  await item(page, 'Rule 1').getByLabel('Reduce by').fill('50');
  await save(page);
  await phone.page.reload();
  await phone.press('Got it');

  await phone.press('Log dose');
  await phone.press('Yes: Ill today');
  await phone.press('No to the rest');
  await phone.press(/Save 10\smg for Maya/);

  await expectNewestEntry(page, maya, /ReducedPeanut 10\s\/\s20\smgIllness or fever: reduce 50%/);
});

test('acceptance check 7: a dose logged offline is pending, then synced, then in the portal', async ({
  page,
  phone,
  admin,
}) => {
  const maya = await openPatientHome(phone, admin);
  await setOffline(phone, true);
  await phone.press('Log dose');
  await phone.press('No to all');
  await phone.press(/Save 2\smL for Maya/);
  await phone.press('History');
  const doseRow = phone.page.getByRole('button', { name: /20\smg taken/ });
  await expect(doseRow).toContainText('pending sync');
  expect((await stored(page, `${maya}/log`)).rows).toEqual([]);

  await setOffline(phone, false);

  await expect(doseRow).toContainText(/synced\s6:\d\d\sPM/);
  await expectNewestEntry(page, maya, /TakenPeanut 20\s\/\s20\smg.*synced 6:\d\d\sPM$/);
});

test('acceptance check 9: a finished reaction is in History and in the portal’s log', async ({
  page,
  phone,
  admin,
}) => {
  const maya = await openPatientHome(phone, admin);
  await phone.press('Reaction');
  await phone.press('Throat tightness');
  await phone.press('Done: Use epinephrine');

  await phone.press('End and save');
  await phone.press('Went to hospital');
  await phone.press('Save reaction');

  await expectNewestEntry(
    page,
    maya,
    /Severe reaction.*Throat tightness.*Gave epinephrine 0.15\smg. Went to hospital/,
  );
  await phone.press('Finish');
  await phone.press('History');
  await expect(phone.page.getByRole('button', { name: /^Severe reaction/ })).toBeVisible();
});

for (const protocol of [CANADIAN_LADDER, SUBLINGUAL_PEANUT]) {
  test(`the doses of "${protocol.name}", typed by hand, show exactly on the phone`, async ({
    page,
    phone,
    admin,
  }) => {
    await enterProtocol(page, protocol);
    const templates = await stored(page, '/protocols');
    const { content } = templates.find((template) => template.content.name === protocol.name);
    await openPatientHome(phone, admin, { protocol: content, stepId: content.steps[0].id });

    await phone.press('Plan');
    await phone.press('more steps');

    const ladder = onPhone(phone, /^Peanut [\d.]+\s(mg|mcg)$/);
    await expect(ladder).toHaveText(protocol.doses.map((dose) => `Peanut ${dose}`));
  });
}
