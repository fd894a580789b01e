import { expect, test } from 'vitest';
import { ageGroup } from './age';

test.each([
  ['2027-01-07', '2027-01-07', 'under_one'],
  ['2026-01-08', '2027-01-07', 'under_one'],
  ['2026-01-07', '2027-01-07', 'one_to_three'],
  ['2023-01-08', '2027-01-07', 'one_to_three'],
  ['2023-01-07', '2027-01-07', 'four_and_up'],
  ['2024-02-29', '2025-02-28', 'under_one'],
  ['2024-02-29', '2025-03-01', 'one_to_three'],
])('a child born on %s is, on %s, in the group %s', (birthDate, today, group) => {
  expect(ageGroup(birthDate, today)).toBe(group);
});
