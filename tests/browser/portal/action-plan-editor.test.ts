import { addTemplate } from '@smidgen/api/src/clinic/templates';
import { STANDARD_ACTION_PLAN } from '@smidgen/core';
import { aMedication } from '@smidgen/dev/samples';
import { addPatient, expect, item, press, save, stored, test } from '../harness';

const STEROID = aMedication({ kind: 'other', name: 'Prednisolone', dose: 20, route: 'oral' });

let maya;

test.beforeEach(async ({ page, admin }) => {
  maya = await addPatient(admin, { plan: { medications: [aMedication(), STEROID] } });
  await page.goto(`${maya}/action-plan`);
});

const actions = (page, tier) => page.getByRole('region', { name: `Actions for a ${tier}` });
const previewed = (page, tier) =>
  page.getByRole('region', { name: `Preview: ${tier}` }).getByRole('listitem');
const storedPlan = async (page) => (await stored(page, maya)).plan.actionPlan;

test('a symptom moves to the tier that is picked for it', async ({ page }) => {
  await page.getByRole('radiogroup', { name: 'A few hives' }).getByLabel('Mild').check();
  await save(page);

  const { tiers } = await storedPlan(page);
  expect(tiers.mild.symptoms).toContain('few_hives');
  expect(tiers.moderate.symptoms).not.toContain('few_hives');
});

test('throat tightness cannot be placed below severe', async ({ page }) => {
  await expect(page.getByText('Throat tightness')).toBeVisible();
  await expect(page.getByRole('radiogroup', { name: 'Throat tightness' })).toHaveCount(0);
});

test('the two-systems rule can be switched off', async ({ page }) => {
  await page.getByRole('switch').uncheck();
  await save(page);

  expect((await storedPlan(page)).twoSystemsAreSevere).toBe(false);
});

test('an action tied to a medication shows its name and dose', async ({ page }) => {
  await press(actions(page, 'moderate'), 'Add action');
  const action = item(actions(page, 'moderate'), 'Action 5');
  await action.getByLabel('What to do').fill('Give the steroid');
  await action.getByLabel('Type').selectOption('Prednisolone 20\u00a0mg');

  await expect(previewed(page, 'Moderate').last()).toContainText('Prednisolone 20 mg, by mouth');
  await save(page);
  expect((await storedPlan(page)).tiers.moderate.actions[4].medicationId).toBe(STEROID.id);
});

test('epinephrine stays first in a severe reaction, whatever the order', async ({ page }) => {
  await press(item(actions(page, 'severe'), 'Action 1'), 'Move down');
  await save(page);

  await expect(previewed(page, 'Severe').first()).toContainText('Use epinephrine 0.15 mg now');
});

test('one of the clinic’s plans can be copied to the patient', async ({ page, admin }) => {
  const teens = { ...STANDARD_ACTION_PLAN, name: 'Teens', twoSystemsAreSevere: false };
  await addTemplate(admin, 'action_plan', teens);

  await press(page, 'Copy from…');
  await press(page, 'Teens');
  await save(page);

  expect(await storedPlan(page)).toEqual(teens);
});
