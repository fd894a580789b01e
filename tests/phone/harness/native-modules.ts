import { NativeModulesProxy } from 'expo-modules-core';

/** The native modules that jest-expo mocks. Import this before any library that calls them. */
export const native = NativeModulesProxy;

// Play an app from the store, and not Expo Go.
delete native.ExpoGo;

// jest-expo lacks the modules that only Android has.
native.ExpoNotificationChannelGroupManager = {};
native.ExpoNotificationChannelManager = {
  setNotificationChannelAsync: jest.fn(),
  deleteNotificationChannelAsync: jest.fn(),
};
