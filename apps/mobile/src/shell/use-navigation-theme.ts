import { COLORS, type ColorScheme } from '@smidgen/theme';
import { DefaultTheme, type Theme } from 'expo-router';
import { useContext } from 'react';
import { SchemeContext } from '../components';

function themeFor(scheme: ColorScheme): Theme {
  const colors = { ...DefaultTheme.colors, background: COLORS[scheme].page };
  return { ...DefaultTheme, dark: scheme === 'dark', colors };
}

const THEMES = { light: themeFor('light'), dark: themeFor('dark') };

/** Sets the background that shows behind a screen while it slides in or out. */
export function useNavigationTheme(): Theme {
  return THEMES[useContext(SchemeContext)];
}
