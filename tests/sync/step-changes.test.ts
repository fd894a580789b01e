import {
  activeTreatment,
  countedDoses,
  doseConcern,
  doseGate,
  lastIntake,
  latestStepChange,
  recordStepDown,
  recordUpDose,
  removeEntry,
  todayStatus,
  undoStepChange,
  undoableStepChange,
} from '@smidgen/core';
import { MAYA_ID, aChart, aStandardPlan, aStepCopy, takenAt } from '@smidgen/dev/samples';
import { addDays, addMinutes } from 'date-fns';
import { describe, expect, test } from 'vitest';
import { aFamily, aFamilyWithTwoPhones, NOW, syncInTurn } from './harness';

const standardPlan = aStandardPlan({ stepSince: '2026-12-20' });
const charts = [aChart({ standardPlan })];

function conflictedParts(phone) {
  return phone.state.sync.conflicted
    .flatMap(({ conflicts }) => conflicts)
    .map(({ partName }) => partName);
}

function upDose(phone, note = '') {
  return phone.actions.record(MAYA_ID, (chart, context) =>
    recordUpDose(chart, { toStepId: 'standard-5', givenAt: context.now, note }, context),
  );
}

function stepDown(phone) {
  return phone.actions.record(MAYA_ID, (chart, context) =>
    recordStepDown(chart, { toStepId: 'standard-3', note: '' }, context),
  );
}

function undo(phone) {
  const input = { changeId: latestStepChange(phone.chart).id, wasDoseGiven: false };
  return phone.actions.record(MAYA_ID, (chart, context) => undoStepChange(chart, input, context));
}

/** Each parent records it before their phone has heard from the other's. */
async function upDosedOnTwoPhones() {
  const { phone, other, clock, serverLog } = await aFamilyWithTwoPhones({ charts });
  await upDose(phone, 'No symptoms there');
  clock.moveTo(addMinutes(NOW, 5));
  await upDose(other);
  await syncInTurn(phone, other, phone);
  return { phone, other, serverLog };
}

test('the same up-dose on two phones is one change of step and one dose', async () => {
  const { serverLog } = await upDosedOnTwoPhones();

  const log = await serverLog();

  expect(log.filter(({ kind }) => kind === 'step_change')).toHaveLength(1);
  expect(countedDoses(log)).toHaveLength(1);
});

test('the same up-dose on two phones keeps a note that only the first gave it', async () => {
  const { other } = await upDosedOnTwoPhones();

  expect(latestStepChange(other.chart).note).toBe('No symptoms there');
});

test('the same up-dose on two phones is undone on both by either', async () => {
  const { phone, other } = await upDosedOnTwoPhones();

  await undo(phone);
  await syncInTurn(phone, other);

  expect(activeTreatment(other.chart)).toMatchObject({
    step: { number: 4 },
    stepSince: '2026-12-20',
  });
  expect(todayStatus(other.chart, addMinutes(NOW, 5))).toBe('due');
});

async function upDosedAfterUnseenUndo() {
  const { phone, other, clock } = await aFamilyWithTwoPhones({ charts });
  await upDose(phone);
  await undo(phone);
  clock.moveTo(addMinutes(NOW, 5));
  await upDose(other);
  await syncInTurn(phone, other, phone);
  return { phone, other };
}

test('a phone is told when its up-dose gives way to an undo that it had not seen', async () => {
  const { other } = await upDosedAfterUnseenUndo();

  expect(conflictedParts(other)).toContain('removedAt');
});

test('the dose of an up-dose that gave way to an undo still counts on both phones', async () => {
  const { phone, other } = await upDosedAfterUnseenUndo();

  for (const { chart } of [phone, other]) {
    expect(doseGate(chart, addMinutes(NOW, 5)).kind).toBe('already_taken');
  }
});

test('an up-dose becomes the day’s dose once the one logged at home is deleted', async () => {
  const dose = takenAt(addMinutes(NOW, -30));
  const { phone, other } = await aFamilyWithTwoPhones({
    charts: [aChart({ standardPlan, entries: [dose] })],
  });
  await upDose(phone);
  await other.actions.record(MAYA_ID, (chart, context) => removeEntry(chart, dose.id, context));

  await syncInTurn(phone, other, phone);

  for (const { chart } of [phone, other]) {
    expect(todayStatus(chart, NOW)).toBe('clinic');
  }
});

test('an up-dose becomes the day’s dose once the one logged at home is moved to the day before', async () => {
  const dose = takenAt(addMinutes(NOW, -600));
  const { phone } = await aFamily({ charts: [aChart({ standardPlan, entries: [dose] })] });
  await upDose(phone);
  await phone.save({ ...takenAt(addDays(NOW, -1)), id: dose.id });

  await phone.sync();

  expect(todayStatus(phone.chart, NOW)).toBe('clinic');
});

describe.each(['step down', 'up-dose'])(
  'an up-dose after an unseen step down, the %s sent first,',
  (first) => {
    async function crossed(entries = []) {
      const { phone, other, clock } = await aFamilyWithTwoPhones({
        charts: [aChart({ standardPlan, entries })],
      });
      await stepDown(phone);
      clock.moveTo(addMinutes(NOW, 5));
      await upDose(other);
      const order = first === 'step down' ? [phone, other] : [other, phone];
      await syncInTurn(...order, ...order);
      return { phone, other };
    }

    test('leaves both phones on the lower step', async () => {
      const { phone, other } = await crossed();

      expect([phone, other].map(({ chart }) => activeTreatment(chart).step.number)).toEqual([3, 3]);
    });

    test('leaves the step down as the change to undo', async () => {
      const { other } = await crossed();

      expect(undoableStepChange(other.chart, NOW).change.to.number).toBe(3);
    });

    test('does not excuse a later dose at its own step', async () => {
      const { other } = await crossed();
      const tomorrow = addDays(NOW, 1);

      await other.save(takenAt(tomorrow, { step: aStepCopy(5, { plannedMg: 40 }) }));

      expect(doseConcern(other.chart, tomorrow)).toBe('above_advised');
    });

    test('still counts as eaten on a day that was dosed at home', async () => {
      const { phone } = await crossed([takenAt(addMinutes(NOW, -600))]);

      expect(lastIntake(phone.chart, NOW).deviceTime).toBe(addMinutes(NOW, 5).toISOString());
    });

    test('keeps its dose in the log', async () => {
      const { phone } = await crossed();

      expect(countedDoses(phone.chart.entries)).toMatchObject([{ foods: [{ takenMg: 40 }] }]);
    });

    test('is reported on the phone that recorded it', async () => {
      const { other } = await crossed();

      expect(conflictedParts(other)).toEqual(['step']);
    });
  },
);

test('the same step down, recorded a day apart on two phones, is one change of step', async () => {
  const { phone, other, clock } = await aFamilyWithTwoPhones({ charts });
  await stepDown(phone);
  clock.moveTo(addDays(NOW, 1));
  await stepDown(other);

  await syncInTurn(phone, other, phone);

  expect(phone.log.filter(({ removedAt }) => !removedAt)).toMatchObject([{ day: '2027-01-07' }]);
});

test('a phone that has seen a step down can undo it for both', async () => {
  const { phone, other } = await aFamilyWithTwoPhones({ charts });
  await stepDown(phone);
  await syncInTurn(phone, other);

  await undo(other);
  await syncInTurn(other, phone);

  expect(activeTreatment(phone.chart).step.number).toBe(4);
});
