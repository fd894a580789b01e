import { Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';
import { ToastProvider } from '../components';
import { ResumeOpenReaction } from '../features/reaction/ResumeOpenReaction';
import { useNotifications } from '../features/reminders/use-notifications';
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
        <Notifications />
        <ResumeOpenReaction />
        <RemoveExports />
      </ToastProvider>
    </ThemeProvider>
  );
}

/** A component of its own, since the hook renders its caller again after every sync. */
function Notifications(): null {
  useNotifications();
  return null;
}
