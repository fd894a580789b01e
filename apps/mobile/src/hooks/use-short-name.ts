import { shortName, type Patient } from '@smidgen/core';
import { useChart, useCharts } from '../store';

/** Gives any patient's shortest name that tells the account's patients apart. */
export function useShortNames(): (patient: Patient) => string {
  const patients = useCharts().map(({ patient }) => patient);
  return (patient) => shortName(patient, patients);
}

/** The short name of the route's patient. */
export function useShortName(): string {
  return useShortNames()(useChart().patient);
}
