import { THEO, THEO_ID, aChart } from '@smidgen/dev/samples';
import { screen } from '@testing-library/react-native';
import { GUIDE, HOME, openApp } from '../harness';

const THEOS_TODAY = `/patients/${THEO_ID}`;
const THEOS_REMINDER = { kind: 'reminder', patientId: THEO_ID };
const THEOS_TIMER = { kind: 'second_dose', patientId: THEO_ID };

const siblings = [aChart(), aChart({ patient: THEO })];

async function tap(app, notification) {
  app.services.notifier.tap(notification);
  await app.settle();
}

async function startFrom(app, notification) {
  app.close();
  app.services.notifier.tap(notification);
  await app.restart();
}

async function openInMayasReaction() {
  const app = await openApp({ charts: siblings, path: GUIDE });
  await app.press('Trouble breathing');
  return app;
}

describe('a tap while the app is open', () => {
  test.each([`${HOME}/edit`, `${HOME}/history`, `${THEOS_TODAY}/edit`, '/settings'])(
    'opens that child’s Today from %s, and Back returns',
    async (path) => {
      const app = await openApp({ charts: siblings });
      await app.open(path);

      await tap(app, THEOS_REMINDER);
      expect(app.pathname()).toBe(THEOS_TODAY);
      expect(screen.getByRole('heading', { name: 'Theo' })).toBeVisible();

      await app.back();
      expect(app.pathname()).toBe(path);
    },
  );

  test('switches to Today from the same child’s History', async () => {
    const app = await openApp({ charts: siblings, path: `${THEOS_TODAY}/history` });

    await tap(app, THEOS_REMINDER);

    expect(app.pathname()).toBe(THEOS_TODAY);
  });

  test('keeps what was typed in a sibling’s form', async () => {
    const app = await openApp({ charts: siblings, path: `${HOME}/edit` });
    await app.type('Name', 'Maya Rose');

    await tap(app, THEOS_REMINDER);
    await app.back();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya Rose');
  });

  test('adds no screen where that Today is already showing', async () => {
    const app = await openApp({ charts: siblings });
    await app.press('Theo');

    await tap(app, THEOS_REMINDER);
    await app.back();

    expect(app.pathname()).toBe('/');
  });

  test('does not leave the Reaction Guide', async () => {
    const app = await openInMayasReaction();

    await tap(app, THEOS_REMINDER);

    expect(app.pathname()).toBe(GUIDE);
  });

  test('on a sibling’s timer opens that sibling’s guide', async () => {
    const app = await openInMayasReaction();

    await tap(app, THEOS_TIMER);

    expect(app.pathname()).toBe(`${THEOS_TODAY}/reaction`);
  });

  test('goes nowhere for a patient who is no longer on the phone', async () => {
    const app = await openApp({ charts: [aChart()], path: HOME });

    await tap(app, THEOS_REMINDER);

    expect(app.pathname()).toBe(HOME);
  });
});

describe('a cold start', () => {
  test.each([
    ['reminder', THEO_ID, THEOS_TODAY],
    ['missed', THEO_ID, THEOS_TODAY],
    ['deferral_end', THEO_ID, THEOS_TODAY],
    ['visit', THEO_ID, THEOS_TODAY],
    ['period_end', null, '/subscription'],
  ])('from %s opens its screen, with the Patient List behind', async (kind, patientId, path) => {
    const app = await openApp({ charts: siblings });

    await startFrom(app, { kind, patientId });

    expect(app.pathname()).toBe(path);
    await app.back();
    expect(app.pathname()).toBe('/');
  });

  test('from the timer opens that child’s guide, though a sibling’s was touched last', async () => {
    const app = await openInMayasReaction();

    await startFrom(app, THEOS_TIMER);

    expect(app.pathname()).toBe(`${THEOS_TODAY}/reaction`);
  });

  test('from a reminder goes back to an open reaction instead', async () => {
    const app = await openInMayasReaction();

    await startFrom(app, THEOS_REMINDER);

    expect(app.pathname()).toBe(GUIDE);
  });
});
