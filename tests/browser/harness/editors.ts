import { expect } from '@playwright/test';
import { press } from '@smidgen/dev/portal/press';

export const CANADIAN_LADDER = {
  name: 'Canadian ladder',
  route: 'Oral',
  doses: [1, 2.5, 5, 10, 20, 40, 80, 120, 160, 240, 300].map((mg) => `${mg} mg`),
};

export const SUBLINGUAL_PEANUT = {
  name: 'Sublingual peanut',
  route: 'Sublingual',
  doses: ['0.1 mcg', '2.5 mcg', '25 mcg', '1.386 mg', '2 mg', '3.7 mg'],
};

/** One item of an editor's list, as "Step 4". */
export const item = (within, name) => within.getByRole('group', { name, exact: true });

export async function save(page, button = 'Save') {
  await press(page, button);
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
}

export async function saveAndConfirm(page) {
  await press(page, 'Save');
  await save(page, 'Confirm and save');
}

/** Both real protocols have a step that is more than double, which this confirms. */
export async function enterProtocol(page, { name, route, doses }) {
  await page.goto('/protocols');
  await press(page, 'New protocol');
  await page.getByLabel('Name').fill(name);
  await page.getByLabel('Food', { exact: true }).fill('Peanut');
  await page.getByLabel('Route').selectOption(route);

  for (const [index, dose] of doses.entries()) {
    if (index > 0) await press(page, 'Add step');
    const step = item(page, `Step ${index + 1}`);
    const [amount, unit] = dose.split(' ');
    await step.getByLabel('Dose').fill(amount);
    await step.getByLabel('Unit').selectOption(unit);
  }

  await saveAndConfirm(page);
}

export async function addEpinephrine(page) {
  await press(page, 'Add medication');
  await page.getByLabel('Kind').selectOption('epinephrine');
  await page.getByLabel('Device').selectOption('injector-150');
  await press(page, 'Save medication');
}

/** Makes a code for Maya, who already doses on step 4, with a 0.15 mg injector, and returns the code as shown. */
export async function makeLinkCode(page) {
  await page.goto('/link-codes/new');
  await page.getByLabel('Full name').fill('Maya Ellis');
  await page.getByLabel('Date of birth').fill('2019-09-14');
  await page.getByLabel('Starting step').selectOption({ index: 3 });
  await addEpinephrine(page);
  await press(page, 'Make link code');
  return page
    .getByRole('dialog')
    .getByText(/^\w{4}-\w{4}$/)
    .innerText();
}
