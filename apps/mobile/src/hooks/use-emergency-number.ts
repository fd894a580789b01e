import { emergencyNumberFor } from '@smidgen/core';
import { useServices } from '../services/context';
import { usePreferences } from '../store';

/** Until it is confirmed it is a guess, since Android gives the region of the phone's language. */
export function useEmergencyNumber(): string {
  const { locale } = useServices();
  return usePreferences().emergencyNumber ?? emergencyNumberFor(locale.region);
}

export function useIsEmergencyNumberConfirmed(): boolean {
  return usePreferences().emergencyNumber !== null;
}
