import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Appearance } from 'react-native';

/** Makes the system's pickers, dialogs and keyboard follow the choice made in Settings. */
export type SetAppearance = (appearance: 'system' | 'light' | 'dark') => void;

export const setDeviceAppearance: SetAppearance = (appearance) =>
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);

/** Keeps the screen on until the returned function is called. */
export type KeepAwake = () => () => void;

export const keepDeviceAwake: KeepAwake = () => {
  const tag = randomUUID();
  void activateKeepAwakeAsync(tag);
  return () => void deactivateKeepAwake(tag);
};
