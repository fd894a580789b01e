import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import WorkSans_400Regular from '../../assets/fonts/WorkSans_400Regular.ttf';
import WorkSans_500Medium from '../../assets/fonts/WorkSans_500Medium.ttf';
import WorkSans_600SemiBold from '../../assets/fonts/WorkSans_600SemiBold.ttf';
import WorkSans_700Bold from '../../assets/fonts/WorkSans_700Bold.ttf';
import type { Services } from '../services/services';
import { AppProviders } from './AppProviders';

void SplashScreen.preventAutoHideAsync();

// Only Metro has `require.context`, so tests use `AppProviders` and never load this file.
const routeFiles = require.context('../../app');

const FONTS = {
  WorkSans_400Regular,
  WorkSans_500Medium,
  WorkSans_600SemiBold,
  WorkSans_700Bold,
  ...Ionicons.font,
};

export function App({ services }: { services: Services }): ReactElement {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  // The system's typeface is better than an app that never opens.
  const isReady = fontsLoaded || fontError !== null;

  return <AppProviders services={services}>{isReady && <Routes />}</AppProviders>;
}

function Routes(): ReactElement {
  useEffect(() => SplashScreen.hide(), []);
  return <ExpoRoot context={routeFiles} />;
}
