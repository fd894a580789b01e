import { missedAt, reactionAt, takenAt } from '@smidgen/dev/samples';
import { describe, expect, test } from 'vitest';
import { record, setUpApi } from '../harness';
import { daysAgo, alertLabels, newPatient } from './portal';

const api = setUpApi('PostgreSQL');

const missed = (days) => missedAt(daysAgo(days, '23:00'));

describe('an item that is marked reviewed', () => {
  const reaction = reactionAt(daysAgo(1));

  async function opened(...entries) {
    const patient = await newPatient(api, { entries: [...entries, takenAt(daysAgo(0))] });
    const [{ reviewKeys }] = (await patient.read()).alerts;
    const review = () => patient.staff.post(`${patient.path}/reviews`, { reviewKeys }).expect(200);
    return { ...patient, review };
  }

  test('leaves the list, and the other items stay', async () => {
    const patient = await opened(reaction, missed(2));

    const response = await patient.review();

    expect(alertLabels(response.body)).toEqual(['1 day missed']);
  });

  test('comes back when the reaction gets worse', async () => {
    const patient = await opened(reaction);
    await patient.review();

    await patient.phone.push(record('entry', { ...reaction, outcome: 'hospital' }, 2));

    expect(alertLabels(await patient.read())).toEqual(['Mild reaction']);
  });

  test('comes back when another day is missed', async () => {
    const patient = await opened(missed(2));
    await patient.review();

    await patient.phone.push(record('entry', missed(1)));

    expect(alertLabels(await patient.read())).toEqual(['2 days missed']);
  });

  test('does not cover an earlier reaction that synced while the page was open', async () => {
    const patient = await opened(reaction);
    await patient.phone.push(record('entry', reactionAt(daysAgo(3))));

    const response = await patient.review();

    expect(alertLabels(response.body)).toEqual(['Mild reaction']);
  });

  test('is in the audit list once, however often it is sent', async () => {
    const patient = await opened(reaction);

    await patient.review();
    await patient.review();

    const { rows } = await patient.staff.read('/audit');
    expect(rows.filter(({ action }) => action === 'marked_reviewed')).toHaveLength(1);
  });

  test('stays reviewed when the phone sends it again', async () => {
    const patient = await opened(reaction);
    await patient.review();

    await patient.phone.push(record('entry', reaction));

    expect(alertLabels(await patient.read())).toEqual([]);
  });
});
