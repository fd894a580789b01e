import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withEntitlementsPlist, withGradleProperties } from 'expo/config-plugins';
import { version } from './package.json';

const APP_ID = 'app.smidgen.family';

// Expo compiles this one file alone, so it cannot import these from the theme.
const SAGE = '#44725F';
const LIGHT_PAGE = '#FDFBF9';
const DARK_PAGE = '#0F1613';

const config: ExpoConfig = {
  name: 'Smidgen',
  slug: 'smidgen',
  scheme: 'smidgen',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: SAGE,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '2',
    config: { usesNonExemptEncryption: false },
    // Without it, iOS treats a time-sensitive notification as an ordinary one.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APP_ID,
    versionCode: 2,
    // The log holds health data, and signing in brings it back to a new phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: SAGE,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Libraries ask for these on behalf of features that the app does not use.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.ACCESS_WIFI_STATE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  experiments: { typedRoutes: true },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // The app is in English. Mirrored, a chart's dates would run against its line.
    ['expo-localization', { supportsRTL: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: SAGE }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: LIGHT_PAGE,
        dark: { image: './assets/splash-icon.png', backgroundColor: DARK_PAGE },
      },
    ],
  ],
};

/** Android caps AsyncStorage at 6 MB, which a few years of a family's logs would fill. */
function withRoomForYearsOfLogs(base: ExpoConfig): ExpoConfig {
  return withGradleProperties(base, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      '256',
    );
    return gradle;
  });
}

/** expo-notifications asks for Apple's push entitlement, and every notification here is local. */
function withoutPushEntitlement(base: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(base, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
}

export default withoutPushEntitlement(withRoomForYearsOfLogs(config));
