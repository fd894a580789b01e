import { SYMPTOMS, visitSummaryHtml } from '@smidgen/core';
import {
  US_FORMATS,
  aChart,
  aClinicPlan,
  aFood,
  aMeasure,
  aMedication,
  aProtocol,
  actionDoneAt,
  openReactionAt,
  reactionAt,
  stepChangedAt,
  stepsOf,
  takenAt,
  treatmentLog,
} from '@smidgen/dev/samples';
import { expect, signedOutTest as test } from '../harness';

const NOW = new Date('2027-01-07T20:00');
const NAME = '<b>Maximiliana</b> Wolfeschlegelstein-Hausenbergerdorff Marie';

function fullestSummary() {
  const step = {
    actionId: 'give',
    text: NAME,
    medicationKind: 'epinephrine',
    doneAt: NOW.toISOString(),
  };
  const worst = {
    tier: 'severe',
    symptoms: SYMPTOMS.map(({ id }) => id),
    actionsDone: Array(12).fill(step),
  };
  const measure = aMeasure(2, 'mL', NAME, 0.1);
  const foods = ['a', 'b', 'c', 'd', 'e'].map((id) => aFood({ id, name: NAME, measure }));
  const chart = aChart({
    patient: { name: NAME },
    clinicPlan: aClinicPlan({ protocol: aProtocol({ steps: stepsOf([foods]) }), stepId: 'step-1' }),
    entries: [
      ...treatmentLog(3650, NOW),
      takenAt(NOW, { step: { number: 1, foods } }),
      ...Array.from({ length: 9 }, () => stepChangedAt(NOW, { to: { number: 1, foods } })),
      ...Array.from({ length: 9 }, () => reactionAt(NOW, worst)),
    ],
    ownMedications: Array.from({ length: 20 }, () => aMedication({ name: NAME, strength: NAME })),
  });
  return visitSummaryHtml(chart, NOW, US_FORMATS);
}

test.beforeEach(({ page }) => page.goto('about:blank'));

const PAPERS = {
  Letter: { format: 'Letter' },
  A4: { format: 'A4' },
  'iOS Letter': { width: 765, height: 990 },
};

for (const [name, paper] of Object.entries(PAPERS)) {
  test(`the summary of ten years prints on one ${name} page`, async ({ page }) => {
    await page.setContent(fullestSummary());

    const pdf = await page.pdf(paper);

    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  });
}

test('the warnings of an open reaction are not cut short', async ({ page }) => {
  const actionsDone = [actionDoneAt(NOW, { medicationKind: 'epinephrine' })];
  const entries = [openReactionAt(NOW, { actionsDone, holdCause: 'epinephrine' })];

  await page.setContent(visitSummaryHtml(aChart({ entries }), NOW, US_FORMATS));

  const cell = page.getByRole('cell', { name: /Still open.*Epinephrine used/ });
  expect(await cell.evaluate((it) => it.scrollWidth - it.clientWidth)).toBe(0);
});
