import { MAYA_ID, THEO, THEO_ID, aChart, aMedication } from '@smidgen/dev/samples';
import { screen } from '@testing-library/react-native';
import { openApp } from './harness';

const MAYA = `/patients/${MAYA_ID}`;
const charts = [aChart({ ownMedications: [aMedication()] })];

describe('getting around', () => {
  test('the Reaction tab opens the guide with no tab bar under it', async () => {
    const app = await openApp({ charts, path: MAYA + '/history' });

    await app.press('Reaction');

    expect(app.pathname()).toBe(MAYA + '/reaction');
    expect(screen.queryByRole('tab', { name: 'Today' })).not.toBeOnTheScreen();
  });

  test('Back from a tab leads to the Patient List', async () => {
    const app = await openApp({ charts });
    await app.press('Maya');
    await app.press('History');

    await app.press('Back');

    expect(app.pathname()).toBe('/');
  });

  test('Back works on a screen that a link opened', async () => {
    const app = await openApp({ charts, path: MAYA + '/reminders' });

    await app.press('Back');

    expect(app.pathname()).toBe('/');
  });

  test('a link to a patient who is not on this phone leads to the Patient List', async () => {
    const app = await openApp({ charts, path: `/patients/${THEO_ID}/log-dose` });

    expect(app.pathname()).toBe('/');
  });

  test('a link to another patient, with one already open, shows only the other', async () => {
    const app = await openApp({ charts: [aChart(), aChart({ patient: THEO })], path: MAYA });

    await app.open(`/patients/${THEO_ID}`);

    expect(screen.getByRole('heading', { name: /Maya|Theo/ })).toHaveTextContent('Theo');
  });

  test('a link to nowhere offers the way to the Patient List', async () => {
    const app = await openApp({ charts, path: '/nowhere' });

    await app.press('Go to the start');

    expect(app.pathname()).toBe('/');
  });
});

describe('a crash in a screen', () => {
  function crash() {
    throw new Error('TypeError at line 12');
  }

  // React reports each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

  async function crashEditPatient() {
    const app = await openApp({ charts, path: MAYA + '/edit' });
    app.services.DateTimePicker = crash;
    await app.press('Date of birth');
    return app;
  }

  test('gives a plain message, and not the error’s own', async () => {
    await crashEditPatient();

    expect(screen.getByText('This screen ran into a problem')).toBeVisible();
    expect(screen.queryByText(/TypeError/)).not.toBeOnTheScreen();
  });

  test('can be tried again', async () => {
    const app = await crashEditPatient();

    await app.press('Try again');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya');
  });

  test('leaves the patient’s Reaction Guide working, with their own dose', async () => {
    const app = await crashEditPatient();

    await app.press('Help with a reaction');
    await app.press('Severe or not sure');

    expect(screen.getByText(/epinephrine 0\.15 mg now/)).toBeVisible();
  });

  test('that takes the whole app with it still leaves the emergency call', async () => {
    const app = await openApp({ prepare: ({ services }) => (services.notifier.onTap = crash) });

    await app.press('Call emergency');

    expect(app.services.dialer.dialed).toEqual(['911']);
  });

  test('in the patient’s own guide leads to the standard one', async () => {
    const app = await openApp({ charts });
    jest.spyOn(app.services, 'keepAwake').mockImplementationOnce(crash);
    await app.press('Reaction');

    await app.press('Help with a reaction');
    await app.press('Severe or not sure');

    expect(screen.getByText('Use epinephrine now')).toBeVisible();
  });
});
