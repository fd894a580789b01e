import { aChart, aClinicPlan } from '@smidgen/dev/samples';
import { screen } from '@testing-library/react-native';
import { HOME, openApp, TEST_LOGIN } from '../harness';

const path = '/settings';
const NEW_EMAIL = 'dana@example.com';

async function enterMailedCode(app) {
  await app.type('Code', /\d{8}/.exec(app.server.sentMail.at(-1).text)[0]);
  await app.press('Confirm');
}

test('the row that confirms the email goes once the mailed code is entered', async () => {
  const app = await openApp({ path, emailConfirmed: false });
  await app.press('Confirm your email');
  await app.press('Send a new code');

  await enterMailedCode(app);

  expect(app.pathname()).toBe(path);
  expect(screen.queryByText('Confirm your email')).not.toBeOnTheScreen();
});

describe('changing the email', () => {
  async function askToChange() {
    const app = await openApp({ path });
    await app.press('Change email');
    await app.type('New email', NEW_EMAIL);
    await app.type('Password', TEST_LOGIN.password);
    await app.press('Send code');
    return app;
  }

  test('Settings shows the new address once its code is entered', async () => {
    const app = await askToChange();

    await enterMailedCode(app);

    expect(app.pathname()).toBe(path);
    expect(screen.getByText(NEW_EMAIL)).toBeVisible();
  });

  test('the code in hand can be entered after the app was closed', async () => {
    const app = await askToChange();
    await app.restart('/settings/change-email');

    await app.type('New email', NEW_EMAIL);
    await app.press('I already have a code');
    await enterMailedCode(app);

    expect(screen.getByText('Email changed')).toBeVisible();
  });

  test('a change made on another phone arrives', async () => {
    const app = await openApp({ path });
    const { services, accountId } = app.server;
    await services.repositories.accounts.confirmEmail(
      accountId,
      NEW_EMAIL,
      services.clock.now().toISOString(),
    );

    await app.foreground();

    expect(screen.getByText(NEW_EMAIL)).toBeVisible();
  });
});

describe('Your data', () => {
  test.each([
    ['Riverside Allergy', aClinicPlan()],
    ['No clinic', undefined],
  ])('says who can see it: %s', async (viewer, clinicPlan) => {
    const app = await openApp({ path, charts: [aChart({ clinicPlan })] });

    await app.press('Your data');

    expect(screen.getByText(viewer)).toBeVisible();
  });

  test('leads to the export without a subscription', async () => {
    const app = await openApp({
      path: '/settings/your-data',
      charts: [aChart()],
      subscription: 'past_due',
    });

    await app.press('Maya’s History');

    expect(app.pathname()).toBe(`${HOME}/history`);
  });
});
