import { LIMITS, STANDARD_ACTION_PLAN, actionPlanHtml } from '@smidgen/core';
import {
  ALBUTEROL,
  CETIRIZINE,
  US_FORMATS,
  aClinicPlan,
  theLongestChart,
} from '@smidgen/dev/samples';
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

function withMoreMedicines({ symptoms, actions }) {
  const added = ['inhaler', 'antihistamine', 'other'].map((medicationKind) => ({
    ...actions[0],
    id: medicationKind,
    text: 'Give this once the steps above are done',
    detail: 'Only if they are awake and can swallow.',
    role: 'medication',
    medicationKind,
  }));
  return { symptoms, actions: [...actions, ...added] };
}

function planWithEachTier(change) {
  const { mild, moderate, severe } = STANDARD_ACTION_PLAN.tiers;
  const tiers = { mild: change(mild), moderate: change(moderate), severe: change(severe) };
  return { ...STANDARD_ACTION_PLAN, tiers };
}

const PLANS = {
  'the standard plan': null,
  'a plan with many medicines': planWithEachTier(withMoreMedicines),
  'a plan with every tier full': planWithEachTier(fullTier),
};

async function show(page, actionPlan) {
  const { patient, clinicPlan, ...rest } = theLongestChart();
  const medications = [...clinicPlan.medications, CETIRIZINE, ALBUTEROL];
  const chart = {
    ...rest,
    patient: { ...patient, name: NAME },
    clinicPlan: { ...clinicPlan, actionPlan, medications },
  };
  await page.goto('about:blank');
  await page.setContent(actionPlanHtml(chart, '911', new Date('2027-01-07T20:00'), US_FORMATS));
}

for (const [name, actionPlan] of Object.entries(PLANS)) {
  test(`${name} prints on one page`, async ({ page }) => {
    await show(page, actionPlan);

    const pdf = await page.pdf(SMALLEST_PAPER);

    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  });

  test(`${name} has steps large enough to read`, async ({ page }) => {
    await show(page, actionPlan);

    const step = page.getByRole('listitem').last();
    const sizePx = await step.evaluate((it) => parseFloat(getComputedStyle(it).fontSize));

    expect(sizePx).toBeGreaterThanOrEqual(10);
  });
}

test('the page has the child, foods, symptoms, doses, numbers, date and disclaimer', async ({
  page,
}) => {
  await show(page, null);

  for (const words of [
    NAME,
    'Peanut, Cashew, Egg, Milk and Sesame',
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
