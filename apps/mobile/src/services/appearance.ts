import { Appearance } from 'react-native';

/** Makes the system's pickers, dialogs and keyboard follow the choice made in Settings. */
export type SetAppearance = (appearance: 'system' | 'light' | 'dark') => void;

export const setDeviceAppearance: SetAppearance = (appearance) =>
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
