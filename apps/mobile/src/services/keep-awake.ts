import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on until the returned function is called. */
export type KeepAwake = () => () => void;

export const keepDeviceAwake: KeepAwake = () => {
  const tag = randomUUID();
  void activateKeepAwakeAsync(tag);
  return () => void deactivateKeepAwake(tag);
};
