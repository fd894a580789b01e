import { SYMPTOMS, createFormats, visitSummaryHtml } from '@smidgen/core';
import { aChart, aMedication, reactionAt, treatmentLog } from '@smidgen/dev/samples';
import { expect, signedOutTest as test } from './harness';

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
  const chart = aChart({
    patient: { name: NAME },
    entries: [
      ...treatmentLog(3650, NOW),
      ...Array.from({ length: 9 }, () => reactionAt(NOW, worst)),
    ],
    ownMedications: Array.from({ length: 20 }, () => aMedication({ name: NAME, strength: NAME })),
  });
  return visitSummaryHtml(chart, NOW, createFormats({ locale: 'en-US', decimalMark: '.' }));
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

test('a name with HTML in it is printed as it was typed', async ({ page }) => {
  await page.setContent(fullestSummary());

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(NAME);
});
