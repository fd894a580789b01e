import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { SchemeContext } from '../components';
import { useServices } from '../services/context';
import { usePreferences } from '../store';

/** Light or dark: as chosen in Settings, or else as the phone is set. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const { setAppearance } = useServices();
  const { appearance } = usePreferences();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  // The system's own pickers and dialogs follow too.
  useEffect(() => setAppearance(appearance), [appearance, setAppearance]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </SchemeContext>
  );
}
