import type { Locator, Page } from '@playwright/test';

/** Presses the first link or button of that name. An open dialog hides all but its own. */
export async function press(within: Page | Locator, name: string): Promise<void> {
  const named = { name, exact: true };
  await within.getByRole('link', named).or(within.getByRole('button', named)).first().click();
}
