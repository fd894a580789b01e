import { STANDARD_STEPS } from '../dosing';
import type { Day } from '../model';

/** The standard product starts at age 1, and has a lower first step until age 4. */
type AgeGroup = 'under_one' | 'one_to_three' | 'four_and_up';

// Days are compared as text, since a `Date` would bring a time zone into a birthday.
function ageInYears(birthDate: Day, today: Day): number {
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const hadBirthday = today.slice(5) >= birthDate.slice(5);
  return hadBirthday ? years : years - 1;
}

export function ageGroup(birthDate: Day, today: Day): AgeGroup {
  const age = ageInYears(birthDate, today);
  if (age >= 4) return 'four_and_up';
  return age >= 1 ? 'one_to_three' : 'under_one';
}

/** Null for a younger child, whose family must pick the step. */
export function preselectedStepId(birthDate: Day, today: Day): string | null {
  if (ageGroup(birthDate, today) !== 'four_and_up') return null;
  return STANDARD_STEPS.find(({ number }) => number === 1)?.id ?? null;
}
