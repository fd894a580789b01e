import { emergencyNumberFor } from '@smidgen/core';
import { useServices } from '../services/context';
import { usePreferences } from '../store';

export function useEmergencyNumber(): string {
  const { locale } = useServices();
  return usePreferences().emergencyNumber ?? emergencyNumberFor(locale.region);
}
