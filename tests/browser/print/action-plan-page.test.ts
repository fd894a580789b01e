import { LIMITS, STANDARD_ACTION_PLAN, actionPlanHtml, createFormats } from '@smidgen/core';
import { aChart, aClinicPlan, aMedication, aThreeFoodProtocol } from '@smidgen/dev/samples';
import { expect, signedOutTest as test } from '../harness';

const NAME = '<b>Maximiliana</b> Wolfeschlegelstein-Hausenbergerdorff Marie';
const SMALLEST_PAPER = { width: 765, height: 990 };

function fullTier({ symptoms }) {
  const actions = Array.from({ length: LIMITS.actionsPerTier }, (_, index) => ({
    ...STANDARD_ACTION_PLAN.tiers.mild.actions[0],
    id: `action-${index}`,
    text: 'Send another adult to wait for the ambulance at the door',
  }));
  return { symptoms, actions };
}

const { mild, moderate, severe } = STANDARD_ACTION_PLAN.tiers;
const PLANS = {
  'the standard plan': null,
  'a plan with every tier full': {
    ...STANDARD_ACTION_PLAN,
    tiers: { mild: fullTier(mild), moderate: fullTier(moderate), severe: fullTier(severe) },
  },
};

async function show(page, actionPlan) {
  const plan = { actionPlan, protocol: aThreeFoodProtocol(), medications: [aMedication()] };
  const chart = aChart({ patient: { name: NAME }, clinicPlan: aClinicPlan(plan) });
  const formats = createFormats({ locale: 'en-US', decimalMark: '.' });
  await page.goto('about:blank');
  await page.setContent(actionPlanHtml(chart, '911', new Date('2027-01-07T20:00'), formats));
}

for (const [name, actionPlan] of Object.entries(PLANS)) {
  test(`${name} prints on one page`, async ({ page }) => {
    await show(page, actionPlan);

    const pdf = await page.pdf(SMALLEST_PAPER);

    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  });
}

test('the page has the child, foods, symptoms, doses, numbers, date and disclaimer', async ({
  page,
}) => {
  await show(page, null);

  for (const words of [
    NAME,
    'Peanut, Cashew and Egg',
    'Throat tightness',
    'Use epinephrine 0.15 mg now',
    'Call 911',
    aClinicPlan().clinic.phone,
    'Jan 7, 2027',
    'no substitute for professional medical advice',
  ]) {
    await expect(page.locator('body')).toContainText(words);
  }
});
