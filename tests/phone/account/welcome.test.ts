import { aChart } from '@smidgen/dev/samples';
import { screen } from '@testing-library/react-native';
import { HOME, logDose, openApp, signIn, TEST_LOGIN } from '../harness';

const NEW_LOGIN = { email: 'new@example.com', password: 'three little words' };

async function fillIn(app, { email, password }) {
  await app.type('Email', email);
  await app.type('Password', password);
}

async function signUp(login = NEW_LOGIN) {
  const app = await openApp({ signedIn: false });
  await fillIn(app, login);
  await app.press('I understand');
  await app.press('Create account');
  return app;
}

const openSignIn = (situation = {}) =>
  openApp({ signedIn: false, disclaimerAccepted: true, ...situation });

describe('signing up', () => {
  test('acceptance check 1: a new account’s Patient List says "Add your first patient"', async () => {
    await signUp();

    expect(screen.getByText('Add your first patient')).toBeVisible();
  });

  test('a new user is led from sign-up to a first dose', async () => {
    const app = await signUp();

    await app.press('Start free month');
    await app.type('Name', 'Maya');
    await app.pickDate('Date of birth', new Date(2019, 8, 14));
    await app.press('My allergist isn’t on Smidgen');
    await app.press('Save patient');
    await app.press('No, not at the clinic');
    await app.press('Skip for now');
    await logDose(app);

    expect(screen.getByText(/^Taken/)).toBeVisible();
  });

  test('no account is made until "I understand" is ticked', async () => {
    const app = await openApp({ signedIn: false });
    await fillIn(app, NEW_LOGIN);

    await app.press('Create account');

    expect(screen.getByText('Tick “I understand” to go on.')).toBeVisible();
    expect(app.pathname()).toBe('/welcome');
  });

  test('"I understand" stays ticked after a restart', async () => {
    const app = await openApp({ signedIn: false });
    await app.press('I understand');

    await app.restart();

    expect(screen.getByRole('checkbox', { name: 'I understand' })).toBeChecked();
  });

  test('a short password gets a message, and stays in its field', async () => {
    await signUp({ ...NEW_LOGIN, password: 'peanut' });

    expect(screen.getByRole('alert')).toHaveTextContent(/at least 12 characters/);
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('peanut');
  });

  test('an email that has an account gets a message beside the field', async () => {
    await signUp(TEST_LOGIN);

    expect(screen.getByRole('alert')).toHaveTextContent(/already/);
  });

  test('the eye shows the password', async () => {
    const app = await openApp({ signedIn: false });

    await app.press('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('signing in', () => {
  test('an email in capitals, with spaces, brings the account’s patients', async () => {
    const app = await openApp({ signedIn: false, charts: [aChart()] });
    await fillIn(app, { ...TEST_LOGIN, email: ` ${TEST_LOGIN.email.toUpperCase()} ` });
    await app.press('I understand');
    await app.press('I have an account');

    await app.press('Sign in');

    expect(screen.getByRole('button', { name: /^Maya/ })).toBeVisible();
  });

  test('a wrong password is refused', async () => {
    const app = await openSignIn();
    await signIn(app, 'wrong');

    expect(screen.getByText('That email and password don’t match.')).toBeVisible();
  });

  test('with no connection, it says that the server can’t be reached', async () => {
    const app = await openSignIn({ online: false });
    await signIn(app);

    expect(screen.getByText("Can't reach the server, try again")).toBeVisible();
  });
});

describe('resetting the password', () => {
  async function askForCode(situation = {}) {
    const app = await openSignIn({ charts: [aChart()], ...situation });
    await app.type('Email', TEST_LOGIN.email);
    await app.press('Forgot password?');
    await app.press('Send code');
    return app;
  }

  const mailedCode = (app) => /\d{4} ?\d{4}/.exec(app.server.sentMail.at(-1).text)[0];

  async function choosePassword(app, code) {
    await app.type('Code', code);
    await app.type('New password', NEW_LOGIN.password);
    await app.press('Save and sign in');
  }

  test('the mailed code and a new password sign the user in', async () => {
    const app = await askForCode();

    await choosePassword(app, mailedCode(app));

    expect(screen.getByRole('button', { name: /^Maya/ })).toBeVisible();
  });

  test('a wrong code gets a message beside the field', async () => {
    const app = await askForCode();

    await choosePassword(app, '0000 0000');

    expect(screen.getByRole('alert')).toHaveTextContent(/code/);
  });

  test('a new code takes the old one’s error away', async () => {
    const app = await askForCode();
    await choosePassword(app, '0000 0000');

    await app.press('Send a new code');

    expect(app.server.sentMail).toHaveLength(2);
    expect(screen.queryByText(/That code is wrong/)).not.toBeOnTheScreen();
  });

  test('the code in hand can be entered after the app was closed', async () => {
    const app = await askForCode();
    await app.restart();

    await app.type('Email', TEST_LOGIN.email);
    await app.press('Forgot password?');
    await app.press('I already have a code');
    await choosePassword(app, mailedCode(app));

    expect(app.server.sentMail).toHaveLength(1);
    expect(screen.getByRole('button', { name: /^Maya/ })).toBeVisible();
  });

  test('with an unconfirmed email, a patient’s date of birth is asked for too', async () => {
    const app = await askForCode({ emailConfirmed: false });
    await choosePassword(app, mailedCode(app));

    await app.pickDate(
      'A patient’s date of birth',
      new Date(`${aChart().patient.birthDate}T12:00`),
    );
    await app.press('Save and sign in');

    expect(screen.getByRole('button', { name: /^Maya/ })).toBeVisible();
  });
});

describe('signed out', () => {
  test.each(['/', '/add-patient', '/subscription', '/settings/sync', `${HOME}/history`])(
    'a link to %s leads to Welcome',
    async (path) => {
      const app = await openApp({ signedIn: false, charts: [aChart()], path });

      expect(app.pathname()).toBe('/welcome');
    },
  );

  test('the disclaimer comes before the Reaction Guide on first use', async () => {
    const app = await openApp({ signedIn: false });

    await app.press('Help with a reaction');

    expect(screen.getByText(/no substitute for professional medical advice/)).toBeVisible();
    expect(screen.queryByText('Throat tightness')).not.toBeOnTheScreen();
  });

  test('the emergency call does not wait for the disclaimer', async () => {
    const app = await openApp({ signedIn: false, path: '/reaction' });

    await app.press('Call emergency');

    expect(app.services.dialer.dialed).toEqual(['911']);
  });

  test('closing a guide that a link opened leads to Welcome', async () => {
    const app = await openApp({ signedIn: false, path: '/reaction' });

    await app.press('Close');

    expect(app.pathname()).toBe('/welcome');
  });
});
