import { expect, test } from 'vitest';
import { shortName } from './short-name';

function shortNames(names, birthDates = []) {
  const patients = names.map((name, index) => ({
    id: `patient-${index}`,
    name,
    birthDate: birthDates[index] ?? '2019-09-14',
    createdAt: '2027-01-07T00:00:00.000Z',
  }));
  return patients.map((patient) => shortName(patient, patients));
}

test.each([
  [['Maya Ellis'], ['Maya']],
  [
    ['Maya Ellis', 'Theo Ellis'],
    ['Maya', 'Theo'],
  ],
  [
    ['Ana Sofia Ruiz', 'Ana Lucia Ruiz', 'Leo Ruiz'],
    ['Ana Sofia', 'Ana Lucia', 'Leo'],
  ],
  [
    ['Ana', 'Ana Lucia Ruiz'],
    ['Ana', 'Ana Lucia'],
  ],
  [
    ['Zoë Park', 'ZOE Ellis'],
    ['Zoë Park', 'ZOE Ellis'],
  ],
])('%j are called %j', (names, expected) => {
  expect(shortNames(names)).toEqual(expected);
});

test('two with the same name are told apart by their years of birth', () => {
  expect(shortNames(['Sam Lee', 'Sam Lee'], ['1985-01-01', '2019-09-14'])).toEqual([
    'Sam Lee (1985)',
    'Sam Lee (2019)',
  ]);
});

test('two with the same name and year are numbered', () => {
  expect(shortNames(['Maya', 'Maya'])).toEqual(['Maya (1)', 'Maya (2)']);
});
