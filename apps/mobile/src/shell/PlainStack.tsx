import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

export function PlainStack(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
