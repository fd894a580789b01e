import { useEffect } from 'react';
import { useServices } from '../services/context';
import { useCharts } from '../store';

/**
 * An exported file must not outlive its patient. Signing out and each kind of deletion, here or on
 * another phone, change the list of patients, so the files go then, and at each start.
 */
export function RemoveExports(): null {
  const { sharing } = useServices();
  const patientIds = useCharts()
    .map(({ patient }) => patient.id)
    .join();

  useEffect(() => sharing.removeFiles(), [sharing, patientIds]);
  return null;
}
