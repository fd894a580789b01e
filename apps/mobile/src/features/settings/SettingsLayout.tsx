import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

export function SettingsLayout(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
