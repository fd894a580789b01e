import type { PatientChart } from '@smidgen/core';
import { aClinicPlan } from '../samples';
import {
  deferredForVaccination,
  itchyMouth,
  leftOut,
  missed,
  nothingLogged,
  reducedForIllness,
  taken,
  wentFine,
} from './days';
import { PEANUT_LADDER, THREE_FOODS } from './protocols';
import { linkedChart, standardChart, type ClinicStory, type Story } from './stories';

const MAYA: ClinicStory = {
  name: 'Maya Ellis',
  birthDate: '2019-09-14',
  weightKg: 31,
  epinephrineMg: 0.3,
  protocol: PEANUT_LADDER,
  stepNumber: 4,
  dayOnStep: 10,
  doseTime: '19:00',
  days: {
    0: nothingLogged,
    1: taken('With apple sauce'),
    2: wentFine,
    3: itchyMouth,
    5: reducedForIllness,
    13: taken('In yogurt, at Grandma’s'),
    21: deferredForVaccination,
    26: itchyMouth,
    39: missed,
  },
};

const THEO: Story = {
  name: 'Theo Ellis',
  birthDate: '2022-03-02',
  weightKg: 17,
  epinephrineMg: 0.15,
  stepNumber: 5,
  dayOnStep: 6,
  doseTime: '18:00',
  days: {
    0: nothingLogged,
    2: taken('Mixed into oatmeal'),
    12: deferredForVaccination,
    33: missed,
    40: itchyMouth,
  },
};

const IRIS: ClinicStory = {
  name: 'Iris Ellis',
  birthDate: '2017-05-20',
  weightKg: 35,
  epinephrineMg: 0.3,
  protocol: THREE_FOODS,
  stepNumber: 4,
  dayOnStep: 4,
  doseTime: '18:30',
  days: { 0: nothingLogged, 2: leftOut('egg'), 9: reducedForIllness, 24: itchyMouth },
};

/** None has had today's dose. Days are those of the zone that `now` carries. */
export function demoFamilyCharts(
  now: Date,
  clinic = aClinicPlan().clinic,
): { maya: PatientChart; theo: PatientChart; iris: PatientChart } {
  return {
    maya: linkedChart(MAYA, clinic, now),
    theo: standardChart(THEO, now),
    iris: linkedChart(IRIS, clinic, now),
  };
}
