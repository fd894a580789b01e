import type { Locator, Page } from '@playwright/test';

/** Presses the first link, button or menu item of that name. An open dialog hides the rest. */
export async function press(within: Page | Locator, name: string): Promise<void> {
  const named = { name, exact: true };
  await within
    .getByRole('link', named)
    .or(within.getByRole('button', named))
    .or(within.getByRole('menuitem', named))
    .first()
    .click();
}
