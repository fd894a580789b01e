import type { Chart } from '@smidgen/core';
import { aClinicPlan } from '../samples';
import {
  deferredForVaccination,
  itchyMouth,
  missed,
  nothingLogged,
  reducedForIllness,
  taken,
} from './days';
import { PEANUT_LADDER } from './protocols';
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

/** Neither has had today's dose. Days are those of the zone that `now` carries. */
export function demoFamilyCharts(
  now: Date,
  clinic = aClinicPlan().clinic,
): { maya: Chart; theo: Chart } {
  return { maya: linkedChart(MAYA, clinic, now), theo: standardChart(THEO, now) };
}
