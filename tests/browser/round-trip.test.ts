import {
  CANADIAN_LADDER,
  SUBLINGUAL_PEANUT,
  enterProtocol,
  expect,
  item,
  logRows,
  makeLinkCode,
  press,
  save,
} from './harness';
import { linkMaya, onPhone, setOffline, phoneTest as test } from './harness/phone';

async function openMaya(page) {
  await page.goto('/patients');
  await press(page, 'Maya Ellis');
}

/** The portal does not poll, so this reloads until the phone's entry has arrived. */
async function expectNewestEntry(page, text) {
  await expect(async () => {
    await openMaya(page);
    expect(await logRows(page).first().textContent()).toMatch(text);
  }).toPass({ timeout: 30_000 });
}

test('a reduce rule from the portal lowers the dose on the phone, and the dose comes back', async ({
  page,
  phone,
}) => {
  await linkMaya(phone, await makeLinkCode(page));
  await openMaya(page);
  await press(page, 'Rules');
  await item(page, 'Rule 1').getByLabel('If yes').selectOption('Reduce');
  await item(page, 'Rule 1').getByLabel('Reduce by').fill('50');
  await save(page);
  await phone.page.reload();
  await phone.press('Got it');

  await phone.press('Log dose');
  await phone.press('Yes: Ill today');
  for (const question of ['A vaccination', 'Dental work', 'Still hot', 'An asthma flare']) {
    await phone.press(`No: ${question}`);
  }
  await phone.press('Continue');
  await phone.press(/Save 10\smg for Maya/);

  await expectNewestEntry(page, /Reduced10 \/ 20\smgIllness or fever: reduce 50%/);
});

test('acceptance check 7: a dose logged offline is pending, then synced, then in the portal', async ({
  page,
  phone,
}) => {
  await linkMaya(phone, await makeLinkCode(page));
  await setOffline(phone, true);
  await phone.press('Log dose');
  await phone.press('No to all');
  await phone.press(/Save 20\smg for Maya/);
  await phone.press('History');
  await expect(onPhone(phone, /PM · pending sync/)).toBeVisible();
  await expectNewestEntry(page, /Clinic linked/);

  await setOffline(phone, false);

  await expect(phone.page.getByRole('button', { name: /20\smg taken/ })).toContainText(
    /synced 6:3\d\sPM/,
  );
  await expectNewestEntry(page, /Taken20 \/ 20\smg6:3\d\sPM$/);
});

test('acceptance check 9: a finished reaction is in History and in the portal’s log', async ({
  page,
  phone,
}) => {
  await linkMaya(phone, await makeLinkCode(page));
  await phone.press('Reaction');
  await phone.press('Throat tightness');
  await phone.press('Done: Use epinephrine');

  await phone.press('End and save');
  await phone.press('Went to hospital');
  await phone.press('Save reaction');

  await expectNewestEntry(
    page,
    /Severe reaction.*Throat tightness. Gave epinephrine 0.15\smg. Went to hospital/,
  );
  await phone.press('Finish');
  await phone.press('History');
  await expect(phone.page.getByRole('button', { name: /^Severe reaction/ })).toBeVisible();
});

test('epinephrine and the emergency call are both in view on the smallest phone', async ({
  page,
  phone,
}) => {
  await linkMaya(phone, await makeLinkCode(page));
  await phone.page.setViewportSize({ width: 320, height: 568 });

  await phone.press('Reaction');
  await phone.press('Severe or not sure');

  const epinephrine = phone.page.getByRole('heading', { name: /^Use epinephrine/ });
  const call = phone.page.getByRole('button', { name: /^Call emergency/ });
  await expect(epinephrine).toBeInViewport({ ratio: 1 });
  await expect(call).toBeInViewport({ ratio: 1 });
});

for (const protocol of [CANADIAN_LADDER, SUBLINGUAL_PEANUT]) {
  test(`the doses of "${protocol.name}", typed by hand, show exactly on the phone`, async ({
    page,
    phone,
  }) => {
    await enterProtocol(page, protocol);
    await linkMaya(phone, await makeLinkCode(page, protocol.name, 1));

    await phone.press('Plan');

    const ladder = onPhone(phone, /^Peanut [\d.]+\s(mg|mcg)$/);
    await expect(ladder).toHaveText(protocol.doses.map((dose) => `Peanut ${dose}`));
  });
}
