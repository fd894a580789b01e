import {
  acknowledged,
  deferredForVaccination,
  lowerDoseOrdered,
  missed,
  nothingLogged,
  paused,
  reacted,
  reducedForIllness,
  takenOnTwoPhones,
  tooMuch,
} from './days';
import { CANADIAN_LADDER, ladderOf, PEANUT_LADDER, SUBLINGUAL_PEANUT } from './protocols';
import type { ClinicStory } from './stories';

type PatientStory = ClinicStory & { daysSinceSync: number };

function patient(
  name: string,
  birthDate: string,
  weightKg: number,
  facts: Partial<PatientStory>,
): PatientStory {
  const ordinary = { epinephrineMg: 0.3, protocol: PEANUT_LADDER, stepNumber: 5, dayOnStep: 8 };
  return {
    name,
    birthDate,
    weightKg,
    ...ordinary,
    doseTime: '18:00',
    days: {},
    daysSinceSync: 0,
    ...facts,
  };
}

const anaphylaxis = reacted({
  tier: 'severe',
  symptoms: ['throat_tightness', 'hives_all_over'],
  outcome: 'hospital',
});

/** Riverside Allergy's patients besides Maya, each with a family of their own. */
export const CLINIC_PATIENTS = [
  patient('Inês Duarte', '2018-03-02', 30, {
    protocol: ladderOf('Cashew'),
    stepNumber: 6,
    dayOnStep: 4,
    days: { 0: nothingLogged, 1: anaphylaxis },
  }),
  patient('Omar Haddad', '2015-07-19', 38, {
    stepNumber: 9,
    doseTime: '19:00',
    days: { 0: acknowledged, 1: missed, 2: missed },
  }),
  patient('Lily Chen', '2020-11-08', 20, {
    epinephrineMg: 0.15,
    protocol: ladderOf('Egg'),
    stepNumber: 3,
    doseTime: '08:00',
    days: { 0: takenOnTwoPhones },
  }),
  patient('Mateo Alvarez', '2016-12-21', 33, {
    protocol: CANADIAN_LADDER,
    stepNumber: 4,
    days: { 0: nothingLogged, 2: tooMuch },
  }),
  patient('Sam Okafor', '2012-05-27', 52, {
    protocol: SUBLINGUAL_PEANUT,
    stepNumber: 4,
    doseTime: '17:30',
    days: { 0: nothingLogged, 1: nothingLogged, 2: nothingLogged, 3: nothingLogged },
    daysSinceSync: 4,
  }),
  patient('Grace O’Neill', '2014-02-11', 44, {
    protocol: ladderOf('Walnut'),
    days: { 0: nothingLogged, 1: paused('Asthma flare. We will call you after the lung test.') },
  }),
  patient('Ava Novak', '2019-01-30', 24, {
    epinephrineMg: 0.15,
    protocol: ladderOf('Milk'),
    dayOnStep: 16,
    doseTime: '07:30',
  }),
  patient('Priya Raman', '2013-08-16', 46, {
    protocol: CANADIAN_LADDER,
    stepNumber: 8,
    dayOnStep: 20,
    daysToVisit: 0,
    days: { 0: nothingLogged },
  }),
  patient('Noah Berg', '2017-04-05', 31, {
    protocol: ladderOf('Sesame'),
    stepNumber: 7,
    days: { 0: deferredForVaccination },
  }),
  patient('Hana Kovač', '2021-06-23', 19, {
    epinephrineMg: 0.15,
    stepNumber: 2,
    doseTime: '07:00',
    days: {
      0: lowerDoseOrdered('Give half for two more doses while her cold clears.'),
      1: reducedForIllness,
      2: reducedForIllness,
    },
  }),
  patient('Jonah Weiss', '2011-10-09', 57, {
    protocol: SUBLINGUAL_PEANUT,
    stepNumber: 9,
    dayOnStep: 45,
    doseTime: '07:15',
  }),
];
