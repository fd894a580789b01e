import { SECOND_DOSE_ID } from '@smidgen/core';
import {
  aChart,
  actionDoneAt,
  aMedication,
  epinephrineAt,
  local,
  openReactionAt,
  reactionAt,
} from '@smidgen/dev/samples';
import { screen } from '@testing-library/react-native';
import { GUIDE, openApp } from '../harness';

const severe = { tier: 'severe', symptoms: ['wheeze'] };

function openGuide(entries = []) {
  const charts = [aChart({ entries, ownMedications: [aMedication()] })];
  return openApp({ now: local('Thu 19:22'), charts, path: GUIDE });
}

async function otherPhoneSaves(app, entry) {
  await app.server.write({ type: 'entry', data: entry });
  await app.foreground();
}

async function giveEpinephrineAndLetOtherPhone(change) {
  const app = await openGuide();
  await app.press('Wheeze');
  await app.press('Done: Use epinephrine');
  await app.setTime(local('Thu 19:23'));
  const [entry] = await app.serverEntries();
  await otherPhoneSaves(app, { ...entry, ...change });
  await app.setTime(local('Thu 19:24'));
  return app;
}

test('mild steps turn severe when the phone hears of epinephrine earlier that day', async () => {
  const app = await openGuide();
  await app.press('Itchy mouth');
  await app.press('Show what to do');

  const actionsDone = [epinephrineAt(local('Thu 15:05'))];
  await otherPhoneSaves(app, reactionAt(local('Thu 15:00'), { ...severe, actionsDone }));

  expect(screen.getByText(/^Use epinephrine/)).toBeVisible();
});

test('epinephrine that the other parent gives replaces this phone’s instruction with the timer', async () => {
  const app = await openGuide();
  await app.press('Wheeze');

  const actionsDone = [epinephrineAt(local('Thu 19:21'))];
  await otherPhoneSaves(app, openReactionAt(local('Thu 19:21'), { ...severe, actionsDone }));

  expect(screen.queryByText(/^Use epinephrine/)).not.toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('4:00');
});

test('a parent who has called for help also sees the epinephrine that the other gave', async () => {
  const app = await openGuide();
  await app.press('Call 911');

  const actionsDone = [epinephrineAt(local('Thu 19:21'))];
  await otherPhoneSaves(app, openReactionAt(local('Thu 19:21'), { ...severe, actionsDone }));

  expect(screen.queryByText(/^Use epinephrine/)).not.toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('4:00');
});

async function putDownAndHearOfEndedReaction(time) {
  const app = await openGuide();
  await app.press('Wheeze');
  await app.setTime(local(time));
  const actionsDone = [epinephrineAt(local('Thu 19:23'))];
  await otherPhoneSaves(app, reactionAt(local('Thu 19:21'), { ...severe, actionsDone }));
  return app;
}

test('a guide that was put down shows the epinephrine of a reaction that has since ended', async () => {
  await putDownAndHearOfEndedReaction('Thu 20:00');

  expect(screen.queryByText(/^Use epinephrine/)).not.toBeOnTheScreen();
  expect(screen.getByText(/^Done 7:23/)).toBeVisible();
});

test('hours after that reaction ended, a symptom starts with epinephrine again', async () => {
  const app = await putDownAndHearOfEndedReaction('Thu 23:00');

  await app.press('Itchy skin');

  expect(screen.getByText(/^Use epinephrine/)).toBeVisible();
});

test('a symptom in a guide that was put down hours ago does not make a new reaction severe', async () => {
  const app = await openGuide();
  await app.press('Itchy skin');
  await app.setTime(local('Thu 23:00'));

  await otherPhoneSaves(app, openReactionAt(local('Thu 22:58'), { symptoms: ['mild_nausea'] }));

  expect(screen.getByText('Mild reaction')).toBeVisible();
});

test('where an Undo crossed the other parent’s second dose, the guide tells of that dose', async () => {
  const actionsDone = [epinephrineAt(local('Thu 19:20'), { actionId: SECOND_DOSE_ID })];

  await openGuide([openReactionAt(local('Thu 19:10'), { ...severe, actionsDone })]);

  expect(screen.getByText(/A dose was given 2\sminutes ago/)).toBeVisible();
});

test('symptoms that two parents see in different body systems are severe together', async () => {
  const app = await openGuide();
  await app.press('Itchy skin');
  await app.press('Show what to do');

  await otherPhoneSaves(app, openReactionAt(local('Thu 19:21'), { symptoms: ['mild_nausea'] }));

  expect(screen.getByText(/^Use epinephrine/)).toBeVisible();
});

test('a symptom that the other parent saved minutes ago counts once it is said to last', async () => {
  const app = await openGuide([reactionAt(local('Thu 19:10'), { symptoms: ['itchy_mouth'] })]);
  await app.press('Itchy skin');
  await app.press('Show what to do');

  await app.press('It’s still there');

  expect(screen.getByText(/^Use epinephrine/)).toBeVisible();
});

test('a step says that the other parent gave its medicine minutes ago', async () => {
  const actionsDone = [actionDoneAt(local('Thu 19:12'), { medicationKind: 'antihistamine' })];
  const app = await openGuide([reactionAt(local('Thu 19:10'), { actionsDone })]);
  await app.press('Itchy skin');

  await app.press('Show what to do');

  expect(screen.getByText(/^Already given 10\sminutes ago/)).toBeVisible();
});

test('the timer stays on screen when the other phone ends the reaction', async () => {
  await giveEpinephrineAndLetOtherPhone({ openUntil: null });

  expect(screen.getByText('Ended on another phone')).toBeVisible();
  expect(screen.getByRole('timer')).toHaveTextContent('3:00');
});

test('a guide left on a reaction that the other phone ended starts afresh after an hour', async () => {
  const app = await giveEpinephrineAndLetOtherPhone({ openUntil: null });

  await app.setTime(local('Thu 20:22'));

  expect(screen.getByText('What do you see?')).toBeVisible();
});

test.each([
  ['ended', { openUntil: null }],
  ['deleted', { removedAt: local('Thu 19:23').toISOString() }],
])('carrying on with a reaction that the other phone %s logs it as open', async (_, change) => {
  const app = await giveEpinephrineAndLetOtherPhone(change);

  await app.press('Done: Lay them flat');

  const entries = (await app.serverEntries()).filter(({ removedAt }) => removedAt === null);
  expect(entries).toMatchObject([{ openUntil: expect.any(String), actionsDone: { length: 2 } }]);
});

test('a reaction that gets worse after the other parent saved it is no longer called settled', async () => {
  const entry = openReactionAt(local('Thu 19:21'));
  const app = await openGuide([entry]);
  await otherPhoneSaves(app, { ...entry, openUntil: null, outcome: 'settled' });
  await app.setTime(local('Thu 19:30'));

  await app.press('Getting worse or not sure');

  expect(await app.serverEntries()).toMatchObject([{ tier: 'severe', outcome: null }]);
});

test('saving a reaction that the other phone deleted puts it in the log', async () => {
  const removedAt = local('Thu 19:23').toISOString();
  const app = await giveEpinephrineAndLetOtherPhone({ removedAt });

  await app.press('End and save');
  await app.press('Save reaction');

  expect(screen.getByText('Reaction saved')).toBeVisible();
});

test('“Reaction saved” gives way to the timer when the other parent begins a new reaction', async () => {
  const app = await openGuide();
  await app.press('Wheeze');
  await app.press('End and save');
  await app.press('Save reaction');
  await app.setTime(local('Thu 19:41'));

  const actionsDone = [epinephrineAt(local('Thu 19:40'))];
  await otherPhoneSaves(app, openReactionAt(local('Thu 19:40'), { ...severe, actionsDone }));

  expect(screen.getByRole('timer')).toHaveTextContent('4:00');
});

test('a parent who only looks in can’t discard the other’s reaction', async () => {
  const app = await openGuide([openReactionAt(local('Thu 19:21'), { ...severe, actionsDone: [] })]);

  await app.press('End and save');

  expect(screen.getByText(/It began on another phone/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Discard/ })).not.toBeOnTheScreen();
});
