import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { Platform } from 'react-native';

// Each loads what the other cannot: the browser's objects, or the phone's native modules.
registerRootComponent(
  lazy(async () => ({
    default:
      Platform.OS === 'web'
        ? (await import('./preview/BrowserPreview')).BrowserPreview
        : (await import('./PhoneApp')).PhoneApp,
  })),
);
