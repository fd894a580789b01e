import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement, ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { lockPatientScreens } from '../features/subscription/LockGuard';
import { TabBar } from './TabBar';

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      screenLayout={(screen) => <AboveTabBar>{lockPatientScreens(screen)}</AboveTabBar>}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}

/** The tab bar keeps clear of the home bar, so the screen above it need not. */
function AboveTabBar({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>{children}</SafeAreaInsetsContext>;
}
