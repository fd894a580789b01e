import { expect, test } from 'vitest';
import { emptyPlanForm, planFormSchema, type PlanFormValues } from './plan-form';

const TODAY = '2027-01-07';
const TODDLER = '2024-06-01';
const BABY = '2026-06-01';

function submit(values: Partial<PlanFormValues>) {
  const form = { ...emptyPlanForm(TODAY), mode: 'standard', birthDate: '2019-09-14', ...values };
  return planFormSchema(TODAY).safeParse(form);
}

function fieldsAtFault(values: Partial<PlanFormValues>) {
  return submit(values).error?.issues.flatMap(({ path }) => path) ?? [];
}

test('no mode is assumed', () => {
  expect(submit({ mode: null }).error?.issues).toMatchObject([
    { path: ['mode'], message: 'Choose one of these.' },
  ]);
});

test('from age 4, step 1 applies until another is picked', () => {
  expect(submit({}).data).toMatchObject({ stepId: 'standard-1' });
});

test('a picked step wins over the preselected one', () => {
  expect(submit({ stepId: 'standard-6' }).data).toMatchObject({ stepId: 'standard-6' });
});

const BABY_ON_STEP = { birthDate: BABY, stepId: 'standard-0' };

test.each([
  ['at ages 1 to 3 the step must be picked', { birthDate: TODDLER }, ['stepId']],
  ['under age 1 the date of birth must be confirmed', BABY_ON_STEP, ['birthDateConfirmed']],
  ['under age 1 a confirmed date is accepted', { ...BABY_ON_STEP, birthDateConfirmed: true }, []],
  ['a clinic’s patient may be any age', { mode: 'clinic', code: 'ACDE3467', birthDate: BABY }, []],
])('%s', (_, values, fields) => {
  expect(fieldsAtFault(values)).toEqual(fields);
});

test.each(['2027-01-08', '2019-09-13'])('a step cannot have begun on %s', (stepSince) => {
  expect(fieldsAtFault({ stepSince })).toEqual(['stepSince']);
});

test.each(['acde-3467', ' ACDE 3467 '])('the code "%s" is tidied', (code) => {
  expect(submit({ mode: 'clinic', code }).data).toEqual({ mode: 'clinic', code: 'ACDE3467' });
});
