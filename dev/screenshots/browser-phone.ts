import type { Locator, Page } from '@playwright/test';
import { TOUCH_DELAY_MS } from '@smidgen/theme';
import { format } from 'date-fns';
import { INPUT_FORMATS } from '../stand-ins/BrowserDateTimePicker';

/** Works the browser preview as a user would. */
export interface BrowserPhone {
  page: Page;
  /** Waits until the control takes touches. An exact name wins over part of a longer one. */
  find: (name: string | RegExp) => Promise<Locator>;
  press: (name: string | RegExp) => Promise<void>;
  type: (label: string | RegExp, text: string) => Promise<void>;
  pickDate: (label: string, date: Date) => Promise<void>;
  /** Waits for the text, and scrolls to it. */
  see: (text: string | RegExp) => Promise<void>;
}

const CONTROL_ROLES = ['button', 'tab', 'link', 'radio', 'checkbox', 'switch'] as const;

/** A sheet, or a screen opened later, comes after what it covers. */
function topmost(matches: Locator): Locator {
  return matches.filter({ visible: true }).last();
}

/** Runs in the page. Resolves once no element has come, gone or been relabelled for `stillMs`. */
async function waitUntilStill(stillMs: number): Promise<void> {
  const tickMs = 20;
  // Counted in ticks, so that the time of one long render does not pass for stillness.
  let quietMs = 0;
  const observer = new MutationObserver(() => (quietMs = 0));
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['aria-label'],
  });

  while (quietMs < stillMs + tickMs) {
    await new Promise((resolve) => setTimeout(resolve, tickMs));
    quietMs += tickMs;
  }
  observer.disconnect();
}

export function browserPhone(page: Page): BrowserPhone {
  function control(name: string | RegExp, exact: boolean): Locator {
    const byRole = CONTROL_ROLES.map((role) => page.getByRole(role, { name, exact }));
    return topmost(byRole.reduce((either, or) => either.or(or)));
  }

  async function find(name: string | RegExp): Promise<Locator> {
    await control(name, false).waitFor();
    await page.evaluate(waitUntilStill, TOUCH_DELAY_MS);
    const hasExactMatch = (await control(name, true).count()) > 0;
    return control(name, hasExactMatch);
  }

  async function press(name: string | RegExp): Promise<void> {
    const found = await find(name);
    // Scrolling can move a footer. Done first, it lets the click wait for the control to settle.
    await found.scrollIntoViewIfNeeded();
    await found.click();
  }

  return {
    page,
    find,
    press,
    type: (label, text) => topmost(page.getByLabel(label, { exact: true })).fill(text),
    async pickDate(label, date) {
      const picker = page.getByLabel(`${label} picker`);
      if ((await picker.count()) === 0) await press(label);
      const type = await picker.getAttribute('type');
      const mode = type === 'date' || type === 'time' ? type : 'datetime';
      await picker.fill(format(date, INPUT_FORMATS[mode]));
    },
    see: (text) => topmost(page.getByText(text)).scrollIntoViewIfNeeded(),
  };
}
