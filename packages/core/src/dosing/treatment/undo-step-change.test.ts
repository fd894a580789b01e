import {
  aChart,
  aClinicPlan,
  aStandardPlan,
  anAmount,
  at,
  contextAt,
  saved,
  takenAt,
} from '@smidgen/dev/samples';
import { describe, expect, test } from 'vitest';
import { instantOf } from '../../time';
import { correctClockAheadEntries } from '../clock-ahead';
import { lastIntake } from '../intake';
import { countedDoses, doseOn } from '../log';
import { editDose, removeEntry } from '../logging/editing';
import { recordStepDown, recordUpDose } from './standard-steps';
import { latestStepChange } from './step-changes';
import { undoStepChange, undoableStepChange } from './undo-step-change';
import { restoreUpDose } from './up-dose-entry';

const now = at('Thu 11:00');
const onStepNine = aStandardPlan({ stepId: 'standard-9', stepSince: '2026-12-24' });
const maya = (entries = []) => aChart({ standardPlan: onStepNine, entries });

function steppedDown() {
  return saved(
    maya(),
    recordStepDown(maya(), { toStepId: 'standard-3', note: '' }, contextAt(now)),
  );
}

function upDosed(chart = maya(), givenAt = at('Thu 10:00')) {
  return saved(
    chart,
    recordUpDose(chart, { toStepId: 'standard-10', givenAt, note: '' }, contextAt(now)),
  );
}

function undone(chart, wasDoseGiven = false) {
  const input = { changeId: latestStepChange(chart).id, wasDoseGiven };
  return saved(chart, undoStepChange(chart, input, contextAt(now)));
}

describe('undoing', () => {
  test('a step down brings back the step with its count of days', () => {
    expect(undone(steppedDown()).standardPlan).toEqual(onStepNine);
  });

  test.each([
    ['Fri 10:59', true],
    ['Fri 11:00', false],
  ])('on %s is possible: %s', (time, isPossible) => {
    expect(undoableStepChange(steppedDown(), at(time)) !== null).toBe(isPossible);
  });

  test('is not possible twice', () => {
    expect(undoableStepChange(undone(steppedDown()), now)).toBeNull();
  });

  test('is not possible once a clinic sets the plan', () => {
    expect(undoableStepChange({ ...steppedDown(), clinicPlan: aClinicPlan() }, now)).toBeNull();
  });

  test('an up-dose that was not given removes its dose', () => {
    expect(doseOn(undone(upDosed()).entries, '2027-01-07')).toBeUndefined();
  });

  test('an up-dose that was given keeps its dose', () => {
    expect(doseOn(undone(upDosed(), true).entries, '2027-01-07').foods).toMatchObject([
      { takenMg: 240 },
    ]);
  });

  test.each([
    [true, 'Thu 10:00'],
    [false, 'Thu 08:00'],
  ])(
    'an up-dose on a dosed day (given: %s) leaves the last allergen eaten at %s',
    (wasGiven, time) => {
      const chart = undone(upDosed(maya([takenAt(at('Thu 08:00'))])), wasGiven);

      expect(lastIntake(chart, now).deviceTime).toBe(instantOf(at(time)));
    },
  );
});

test('an up-dose’s dose can be deleted only once the up-dose is undone', () => {
  const deletion = (chart) => removeEntry(chart, countedDoses(chart.entries)[0].id, contextAt(now));

  expect(deletion(upDosed()).ok).toBe(false);
  expect(deletion(undone(upDosed(), true)).ok).toBe(true);
});

test('an up-dose whose dose was moved back for a wrong clock gets no second one', () => {
  const chart = upDosed();
  const tuesday = instantOf(at('Tue 19:00'));
  const serverTimes = { atLastSync: tuesday, atArrivalOf: () => tuesday };

  const moved = saved(chart, correctClockAheadEntries(chart, serverTimes, at('Wed 08:00')));

  expect(restoreUpDose(moved).changes).toEqual([]);
});

describe('an up-dose after the visit’s dose was logged at the old step', () => {
  const chart = upDosed(maya([takenAt(at('Thu 10:00'), { place: 'clinic' })]));

  test('takes the place of that dose', () => {
    expect(countedDoses(chart.entries)).toMatchObject([{ foods: [{ takenMg: 240 }] }]);
  });

  test('gives that dose back when it is undone', () => {
    expect(countedDoses(undone(chart).entries)).toMatchObject([{ foods: [{ takenMg: 20 }] }]);
  });
});

describe('the same act on two phones', () => {
  const changeId = (chart) => latestStepChange(chart).id;

  test('gives an up-dose the same change of step, whatever time each typed', () => {
    expect(changeId(upDosed(maya(), at('Thu 10:20')))).toEqual(changeId(upDosed()));
  });

  test('gives a step down the same entry', () => {
    expect(changeId(steppedDown())).toEqual(changeId(steppedDown()));
  });

  test('leaves one extra dose when both undo an up-dose given on a dosed day', () => {
    const chart = upDosed(maya([takenAt(at('Thu 08:00'))]));

    expect(lastIntake(undone(chart, true), now)).toEqual(lastIntake(undone(chart, true), now));
  });

  test('gets new entries when it is recorded again after an undo', () => {
    expect(upDosed(undone(upDosed())).entries).toHaveLength(4);
  });
});

describe('editing an up-dose’s time', () => {
  function moveTo(chart, givenAt) {
    const input = {
      entryId: doseOn(chart.entries, '2027-01-07').id,
      amounts: [anAmount(240)],
      givenAt,
      note: '',
    };
    return editDose(chart, input, contextAt(now));
  }

  test('can’t take it to before the 14 days were up', () => {
    expect(moveTo(upDosed(), at('Wed 15:00'))).toMatchObject({ ok: false, field: 'givenAt' });
  });

  test('moves its change of step too', () => {
    const chart = saved(upDosed(), moveTo(upDosed(), at('Thu 09:30')));

    expect(latestStepChange(chart).deviceTime).toBe(instantOf(at('Thu 09:30')));
  });
});
