import { daySchema } from '@smidgen/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CheckedDoseScreen } from './CheckedDoseScreen';
import { GivenDoseScreen } from './GivenDoseScreen';

export function LogDoseScreen(): ReactElement {
  const { given, day } = useLocalSearchParams<{ given?: string; day?: string }>();
  return given ? <GivenDoseScreen day={daySchema.safeParse(day).data} /> : <CheckedDoseScreen />;
}
