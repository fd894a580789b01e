import { Stack, ThemeProvider, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { ToastProvider, useDelayTouches } from '../components';
import { NotificationsProvider } from '../features/reminders/scheduling/NotificationsProvider';
import { lockAppScreens } from '../features/subscription/LockGuard';
import { useAccount } from '../store';
import { DisclaimerGate } from './DisclaimerGate';
import { RemoveExports } from './RemoveExports';
import { useNavigationTheme } from './use-navigation-theme';

const ROUTES_WITH_GUIDANCE = ['reaction', 'patients'];

function guardScreen(screen: { route: { name: string }; children: ReactElement }): ReactElement {
  const content = lockAppScreens(screen);
  if (!ROUTES_WITH_GUIDANCE.includes(screen.route.name)) return content;
  return <DisclaimerGate>{content}</DisclaimerGate>;
}

/** Routes that are not listed, such as the Reaction Guide, are open signed in or not. */
export function RootLayout(): ReactElement {
  const isSignedIn = useAccount() !== null;

  return (
    <ThemeProvider value={useNavigationTheme()}>
      <ToastProvider>
        <NotificationsProvider>
          <Stack screenOptions={{ headerShown: false }} screenLayout={guardScreen}>
            <Stack.Screen name="index" />
            <Stack.Protected guard={isSignedIn}>
              <Stack.Screen name="add-patient" />
              <Stack.Screen name="patients" />
              <Stack.Screen name="subscription" />
              <Stack.Screen name="settings" />
            </Stack.Protected>
            <Stack.Protected guard={!isSignedIn}>
              <Stack.Screen name="welcome" options={{ animation: 'fade' }} />
            </Stack.Protected>
          </Stack>
        </NotificationsProvider>
        <RemoveExports />
        <DelayTouchesOnNavigation />
      </ToastProvider>
    </ThemeProvider>
  );
}

/** A screen that Back uncovers was mounted all along, so its controls can't tell they are new. */
function DelayTouchesOnNavigation(): null {
  useDelayTouches(usePathname());
  return null;
}
