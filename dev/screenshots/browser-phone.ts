import type { Locator, Page } from '@playwright/test';
import { format } from 'date-fns';
import { INPUT_FORMATS } from '../stand-ins/BrowserDateTimePicker';

/** Works the browser preview as a user would. */
export interface BrowserPhone {
  page: Page;
  /** An exact name wins over part of a longer one. */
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

export function browserPhone(page: Page): BrowserPhone {
  function control(name: string | RegExp, exact: boolean): Locator {
    const byRole = CONTROL_ROLES.map((role) => page.getByRole(role, { name, exact }));
    return topmost(byRole.reduce((either, or) => either.or(or)));
  }

  async function press(name: string | RegExp): Promise<void> {
    await control(name, false).waitFor();
    const hasExactMatch = (await control(name, true).count()) > 0;
    await control(name, hasExactMatch).click();
  }

  return {
    page,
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
