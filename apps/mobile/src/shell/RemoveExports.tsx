import { useEffect } from 'react';
import { useServices } from '../services/context';
import { useCharts } from '../store';

/**
 * Deletes exported files at each start and whenever the list of patients changes, so that none is
 * left after signing out or deleting a patient, here or on another phone.
 */
export function RemoveExports(): null {
  const { sharing } = useServices();
  const patientIds = useCharts()
    .map(({ patient }) => patient.id)
    .join();

  useEffect(() => sharing.removeFiles(), [sharing, patientIds]);
  return null;
}
