import { AxeBuilder } from '@axe-core/playwright';
import { seedDemo } from '@smidgen/dev/demo/postgres';
import { PORTAL_SCENES, openPortalScene } from '@smidgen/dev/portal/scenes';
import { expect, portalTest as test } from './harness';

test.use({ viewport: { width: 768, height: 1024 } });

test.beforeAll(({ portal }) => seedDemo(portal.services, portal.database));

async function violationsIn(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  // The portal has no frames, which is all that the slower default mode adds.
  const axe = new AxeBuilder({ page }).setLegacyMode();
  // Dark differs from light in its colours alone.
  if (colorScheme === 'dark') axe.withRules(['color-contrast', 'link-in-text-block']);
  const { violations } = await axe.analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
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

    expect(await violationsIn(page, 'light')).toEqual([]);
    expect(await violationsIn(page, 'dark')).toEqual([]);
    expect(await sidewaysScrollers(page)).toEqual([]);
  });
}
