import {
  STANDARD_ACTION_PLAN,
  activeHold,
  addSymptom,
  epinephrineDoses,
  noteDialerOpened,
  recentMedicines,
} from '@smidgen/core';
import { addMinutes } from 'date-fns';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { syncInTurn } from '../harness';
import {
  CALL,
  EPINEPHRINE,
  SECOND_DOSE,
  end,
  namedPhones,
  openOn,
  tick,
  timeOn,
  touch,
} from '../harness/guide';

// Two parents go through one reaction, and their phones sync at any moments or not at all.

const anyParent = fc.constantFrom('mom', 'dad');
const anyEvent = fc.oneof(
  fc.record({ kind: fc.constant('sync'), parent: anyParent }),
  fc.record({ kind: fc.constantFrom('sync', 'call', 'end'), parent: anyParent }),
  fc.record({
    kind: fc.constant('symptom'),
    parent: anyParent,
    symptomId: fc.constantFrom('faint', 'hoarse_voice', 'swollen_tongue'),
  }),
);
const anyInjection = fc.record({
  kind: fc.constant('injection'),
  tickedBy: fc.shuffledSubarray(['mom', 'dad'], { minLength: 1 }),
});
const anyEvents = fc.array(anyEvent, { maxLength: 5 });
const anyStory = fc
  .tuple(anyEvents, anyInjection, anyEvents, anyInjection, anyEvents)
  .map((parts) => parts.flat());
// A join keeps the entry with the lower id, so the seed must pick the ids too.
const anyIds = fc.noShrink(fc.uniqueArray(fc.uuid(), { minLength: 20, maxLength: 20 }));

const dosesOn = (phone) => epinephrineDoses(recentMedicines(phone.log, timeOn(phone)));
const reactionsOn = (phone) => phone.log.filter(({ removedAt }) => removedAt === null);

/** Ticks the dose that this parent's guide asks for next. */
function tickInjection(phone) {
  const hasFirstDose = epinephrineDoses(openOn(phone)?.actionsDone ?? []).length > 0;
  return tick(phone, hasFirstDose ? SECOND_DOSE : EPINEPHRINE);
}

async function play(family, { kind, parent, symptomId, tickedBy }) {
  const { clock, [parent]: phone } = family;
  if (kind === 'sync') await phone.sync();
  if (kind === 'call') await tick(phone, CALL);
  if (kind === 'end' && openOn(phone)) await end(phone);
  if (kind === 'symptom') {
    await touch(phone, (open) => addSymptom(open, symptomId, STANDARD_ACTION_PLAN));
  }
  if (kind === 'injection') {
    clock.moveTo(addMinutes(clock.now(), 10));
    for (const name of tickedBy) await tickInjection(family[name]);
  }
}

async function syncUntilQuiet({ mom, dad, serverRecords }) {
  const stateNow = async () => JSON.stringify([mom.records, dad.records, await serverRecords()]);
  let before;
  while (before !== (await stateNow())) {
    before = await stateNow();
    await syncInTurn(mom, dad);
  }
}

function afterAnyStory(check) {
  const property = fc.asyncProperty(anyStory, anyIds, async (story, ids) => {
    const family = await namedPhones();
    const unusedIds = [...ids];
    for (const phone of [family.mom, family.dad]) phone.services.newId = () => unusedIds.pop();

    for (const event of story) await play(family, event);
    await syncUntilQuiet(family);
    for (const parent of ['mom', 'dad']) await play(family, { kind: 'end', parent });
    await syncUntilQuiet(family);
    await check(family, story);
  });
  return fc.assert(property, { seed: 1, numRuns: 25 });
}

test('two injections count as two', async () => {
  await afterAnyStory(({ mom }) => expect(dosesOn(mom)).toHaveLength(2));
});

test('no symptom is lost', async () => {
  await afterAnyStory(({ mom }, story) => {
    const seen = story.flatMap(({ symptomId }) => symptomId ?? []);
    const logged = reactionsOn(mom).flatMap(({ symptoms }) => symptoms);
    expect(logged).toEqual(expect.arrayContaining(seen));
  });
});

test('dosing is on hold for the epinephrine', async () => {
  await afterAnyStory(({ dad }) => {
    expect(activeHold(dad.chart, timeOn(dad)).cause).toBe('epinephrine');
  });
});

test('a new emergency starts with nothing done', async () => {
  await afterAnyStory(async (family) => {
    await touch(family.dad, noteDialerOpened);
    await syncUntilQuiet(family);

    expect(openOn(family.dad).actionsDone).toEqual([]);
  });
});

test('both phones end with the same reactions', async () => {
  await afterAnyStory(({ mom, dad }) => expect(reactionsOn(dad)).toEqual(reactionsOn(mom)));
});
