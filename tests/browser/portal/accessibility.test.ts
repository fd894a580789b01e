import { AxeBuilder } from '@axe-core/playwright';
import { seedDemo } from '@smidgen/dev/demo/postgres';
import { PORTAL_SCENES, openPortalScene } from '@smidgen/dev/portal/scenes';
import { expect, signedOutTest as test } from '../harness';

test.beforeAll(({ portal }) => seedDemo(portal.services, portal.database));

// A long table's later rows repeat its first ones.
const LATER_ROWS = 'tbody tr:nth-child(n + 15)';
// Dark differs from light in its colours alone.
const COLOUR_RULES = ['color-contrast', 'link-in-text-block'];

/** What lies under a dialog has a scene of its own. */
async function violationsIn(page) {
  const part = (await page.locator('[role=dialog]').count()) > 0 ? '[role=dialog]' : 'html';
  // The portal has no frames, which is all that the slower default mode adds.
  const light = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .include(part)
    .exclude(LATER_ROWS)
    .analyze();

  await page.emulateMedia({ colorScheme: 'dark' });
  // Axe is in the page by now, and loading it again would take longer than the check.
  const dark = await page.evaluate(
    ({ context, runOnly }) => window.axe.run(context, { runOnly, resultTypes: ['violations'] }),
    {
      context: { include: part, exclude: LATER_ROWS },
      runOnly: COLOUR_RULES,
    },
  );

  return [...light.violations, ...dark.violations].flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html}`),
  );
}

function sidewaysScrollers(page) {
  return page
    .locator('html, div:has(> table)')
    .evaluateAll((boxes) =>
      boxes.filter((box) => box.scrollWidth > box.clientWidth).map((box) => box.tagName),
    );
}

for (const scene of PORTAL_SCENES) {
  test(`the ${scene.name} view is accessible at 768 px, in light and dark`, async ({
    page,
    portal,
  }) => {
    await openPortalScene(scene, page, portal);

    expect(await violationsIn(page)).toEqual([]);
    expect(await sidewaysScrollers(page)).toEqual([]);
  });
}
