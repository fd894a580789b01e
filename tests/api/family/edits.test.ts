import { logEntryVersions } from '@smidgen/api/src/db/schema';
import { reactionAt } from '@smidgen/dev/samples';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  aDose,
  dataIn,
  edited,
  EVENING,
  maya,
  newPhone,
  record,
  setUpApi,
  START,
  STORAGES,
} from '../harness';

describe.each(STORAGES)('edits from two phones, on %s', (storage) => {
  const api = setUpApi(storage);
  const dose = aDose({ note: 'first' });
  const reaction = record('entry', reactionAt(EVENING, { tier: 'moderate', note: 'first' }));
  let phone;
  beforeEach(async () => {
    phone = await newPhone(api);
    await phone.push(maya);
  });

  const entries = async (since?) => dataIn(await phone.pull(since), 'entry');

  async function pushEach(...records) {
    let results;
    for (const each of records) results = await phone.push(each);
    return results[0];
  }

  async function earlierNotes() {
    const versions =
      storage === 'memory'
        ? [...api.memory.accounts.get(phone.account.id).tables.versions.values()]
        : await api.database.select().from(logEntryVersions);
    return versions.map(({ data }) => data.note).sort();
  }

  test('an edit keeps the first server time', async () => {
    await phone.push(dose);
    api.advance({ minutes: 5 });

    const [result] = await phone.push(edited(dose, { note: 'second' }));

    expect(result).toEqual({ outcome: 'stored', serverTime: START });
  });

  test('an edit replaces the entry, which is kept as a version', async () => {
    await pushEach(dose, edited(dose, { note: 'second' }));

    expect(await entries()).toMatchObject([{ note: 'second' }]);
    expect(await earlierNotes()).toEqual(['first']);
  });

  test('an earlier edit that arrives late loses, and is kept as a version', async () => {
    const later = edited(dose, { note: 'third' }, 3);

    const result = await pushEach(dose, later, edited(dose, { note: 'second' }, 2));

    expect(result).toEqual({
      outcome: 'superseded',
      current: { record: later, serverTime: START },
    });
    expect(await earlierNotes()).toEqual(['first', 'second']);
  });

  test('on a tie the stored edit stays, and the others are kept', async () => {
    const ties = ['mum', 'dad', 'gran'].map((note) => edited(dose, { note }));

    const result = await pushEach(...ties);

    expect(result.current.record.data.note).toBe('mum');
    expect(await earlierNotes()).toEqual(['dad', 'gran']);
  });

  test('a version is kept once, however often it is sent', async () => {
    await pushEach(dose, edited(dose, { note: 'second' }), dose, dose);

    expect(await earlierNotes()).toEqual(['first']);
  });

  test('a repeat is neither a version nor news to other phones', async () => {
    await phone.push(dose);
    const { cursor } = await phone.pull();

    await phone.push(maya, dose);

    expect(await earlierNotes()).toEqual([]);
    expect((await phone.pull(cursor)).records).toEqual([]);
  });

  test('a late retry does not bring a removed entry back', async () => {
    await pushEach(dose, edited(dose, { removedAt: START }), dose);

    expect(await entries()).toMatchObject([{ removedAt: START }]);
  });

  test('the later of two renames wins, whichever arrives last', async () => {
    await pushEach(edited(maya, { name: 'Maya R.' }, 3), edited(maya, { name: 'Maja' }, 2));

    expect(dataIn(await phone.pull(), 'patient')).toMatchObject([{ name: 'Maya R.' }]);
  });

  test('edits that say what they changed are merged, and each is kept as a version', async () => {
    const noted = { ...edited(dose, { note: 'second' }, 2), edits: { note: [2] } };
    const removed = { ...edited(dose, { removedAt: START }, 3), edits: { removedAt: [3] } };

    const result = await pushEach(dose, noted, removed);

    expect(result.current.record).toMatchObject({
      revision: 3,
      edits: { note: [2], removedAt: [3] },
      data: { note: 'second', removedAt: START },
    });
    expect((await phone.pull()).records).toContainEqual(result.current);
    expect(await earlierNotes()).toEqual(['first', 'first', 'second']);
  });

  test('a new entry keeps its edits', async () => {
    await phone.push({ ...dose, edits: { note: [1] } });

    expect((await phone.pull()).records.at(-1).record.edits).toEqual({ note: [1] });
  });

  test('an edit that wins cannot lower a reaction’s level or hold', async () => {
    const result = await pushEach(reaction, edited(reaction, { tier: 'mild', holdCause: null }));

    expect(result.current.record.data).toMatchObject({ tier: 'moderate', holdCause: 'moderate' });
    expect(await entries()).toEqual([result.current.record.data]);
  });

  test('an edit that loses still raises a reaction’s hold, and other phones pull that', async () => {
    await phone.push(edited(reaction, { note: 'third' }, 3));
    const { cursor } = await phone.pull();

    await phone.push(edited(reaction, { holdCause: 'epinephrine' }, 2));

    expect(await entries(cursor)).toMatchObject([{ note: 'third', holdCause: 'epinephrine' }]);
  });

  test('a version whose hold the server raised is still kept only once', async () => {
    const second = edited(reaction, { note: 'second', holdCause: null }, 2);

    await pushEach(reaction, second, second, edited(reaction, { note: 'third' }, 3), second);

    expect(await earlierNotes()).toEqual(['first', 'second']);
  });
});
