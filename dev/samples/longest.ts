import type { Entry, PatientChart } from '@smidgen/core';
import { aChart, aMedication, aReminder } from './charts';
import { dailyDoses } from './entries';
import { FIVE_FOOD_STEP } from './foods';
import { aClinicPlan, aProtocol, stepsOf } from './plans';
import { local } from './week';

export const LONGEST_NAME = 'Alexandria Wilhelmina Featherstonehaugh-Montgomery de la Paz';
export const LONGEST_CLINIC_NAME = 'Riverside Children’s Allergy, Asthma and Immunology Partners';

/** Five foods and names of 60 characters, with a dose every day until yesterday. */
export function theLongestChart(...entries: Entry[]): PatientChart {
  const clinicPlan = aClinicPlan({
    clinic: { ...aClinicPlan().clinic, name: LONGEST_CLINIC_NAME },
    protocol: aProtocol({
      name: 'Peanut, cashew, egg, milk and sesame, on the slower schedule',
      steps: stepsOf(Array.from({ length: 8 }, () => FIVE_FOOD_STEP.foods)),
    }),
    medications: [
      aMedication({ name: 'Epinephrine injection USP auto-injector junior, kitchen pack' }),
    ],
  });
  const doses = dailyDoses(9, local('Wed 19:00'), {
    step: FIVE_FOOD_STEP,
    authorName: 'Grandma Wilhelmina',
  });
  return aChart({
    patient: { name: LONGEST_NAME },
    clinicPlan,
    reminders: [aReminder('19:00')],
    entries: [...doses, ...entries],
  });
}
