import {
  THEO,
  THEO_ID,
  aChart,
  aClinicPlan,
  aMedication,
  aThreeFoodProtocol,
} from '@smidgen/dev/samples';
import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { deletePatient, GUIDE, HOME, openApp, signOut } from '../harness';

const charts = [aChart({ ownMedications: [aMedication()] })];

describe('getting around', () => {
  test('the Reaction tab opens the guide with no tab bar under it', async () => {
    const app = await openApp({ charts, path: `${HOME}/history` });

    await app.press('Reaction');

    expect(app.pathname()).toBe(GUIDE);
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
    const app = await openApp({ charts, path: `${HOME}/reminders` });

    await app.press('Back');

    expect(app.pathname()).toBe('/');
  });

  test('a link to a patient who is not on this phone leads to the Patient List', async () => {
    const app = await openApp({ charts, path: `/patients/${THEO_ID}/log-dose` });

    expect(app.pathname()).toBe('/');
  });

  test('a link to another patient, with one already open, shows only the other', async () => {
    const app = await openApp({ charts: [aChart(), aChart({ patient: THEO })], path: HOME });

    await app.open(`/patients/${THEO_ID}`);

    expect(screen.getByRole('heading', { name: /Maya|Theo/ })).toHaveTextContent('Theo');
  });

  test('a link to nowhere offers the way to the Patient List', async () => {
    const app = await openApp({ charts, path: '/nowhere' });

    await app.press('Go to the start');

    expect(app.pathname()).toBe('/');
  });
});

describe('the swipe back', () => {
  const FORM = { charts, path: `${HOME}/edit` };

  /** Whether each native screen around the form, in all the nested stacks, takes the swipe. */
  function swipeSettings() {
    const settings = new Set();
    for (let element = screen.getByLabelText('Name'); element; element = element.parent) {
      if (element.type === 'RNSScreen') settings.add(element.props.gestureEnabled !== false);
    }
    return [...settings];
  }

  test('is off while a form has unsaved changes', async () => {
    const app = await openApp(FORM);

    await app.type('Name', 'May');

    expect(swipeSettings()).toEqual([false]);
  });

  test('is on again, where the system has one, once the changes are undone', async () => {
    const app = await openApp(FORM);
    await app.type('Name', 'May');

    await app.type('Name', 'Maya');

    expect(swipeSettings()).toEqual([Platform.OS === 'ios']);
  });
});

describe('a sheet', () => {
  test('closes the keyboard that would cover it', async () => {
    const app = await openApp({ charts, path: `${HOME}/edit` });
    const dismiss = jest.spyOn(Keyboard, 'dismiss');

    await app.press('Delete patient');

    expect(dismiss).toHaveBeenCalled();
  });

  test('does not stay above the patient whom a notification opens', async () => {
    const family = [aChart(), aChart({ patient: THEO })];
    const app = await openApp({ charts: family, path: `${HOME}/edit` });
    await app.press('Delete patient');

    app.services.notifier.tap({ patientId: THEO_ID });
    await app.settle();

    expect(screen.queryByText('Delete for good', { includeHiddenElements: true })).toBeNull();
  });
});

test('a unit nested in its amount has no line height, which would squeeze the digits', async () => {
  const clinicPlan = aClinicPlan({ protocol: aThreeFoodProtocol() });
  await openApp({ charts: [aChart({ clinicPlan })], path: HOME });

  expect(
    StyleSheet.flatten(screen.getByText('peanut puffs').props.style).lineHeight,
  ).toBeUndefined();
});

test('a toast that confirms a save goes at the next touch', async () => {
  const app = await openApp({ charts, path: `${HOME}/edit` });
  await app.press('Save changes');
  expect(screen.getByText('Changes saved')).toBeVisible();

  fireEvent(screen.getByText('Maya'), 'startShouldSetResponderCapture');

  expect(screen.queryByText('Changes saved')).not.toBeOnTheScreen();
});

describe('an exported file', () => {
  async function exportLog() {
    const app = await openApp({ charts, path: `${HOME}/history` });
    await app.press('Export');
    await app.press('Whole log');
    return app;
  }

  test('stays for the receiving app while Smidgen is in use', async () => {
    const app = await exportLog();

    await app.foreground();

    expect(app.services.sharing.shared).toHaveLength(1);
  });

  test('is removed at the next start', async () => {
    const app = await exportLog();

    await app.restart();

    expect(app.services.sharing.shared).toEqual([]);
  });

  test('is removed with its patient', async () => {
    const app = await exportLog();

    await app.open(`${HOME}/edit`);
    await deletePatient(app);

    expect(app.services.sharing.shared).toEqual([]);
  });

  test('is removed at sign-out', async () => {
    const app = await exportLog();

    await app.open('/settings');
    await signOut(app);

    expect(app.services.sharing.shared).toEqual([]);
  });
});

describe('a crash in a screen', () => {
  function crash() {
    throw new Error('TypeError at line 12');
  }

  // React reports each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

  async function crashEditPatient() {
    const app = await openApp({ charts, path: `${HOME}/edit` });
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
