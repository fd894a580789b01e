import type { LinkedPatient } from '@smidgen/core';
import { useOutletContext } from 'react-router';

/** The patient whose page this tab is on. */
export function usePatient(): LinkedPatient {
  return useOutletContext<LinkedPatient>();
}
