import { fireEvent, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';

/** Plays Android's dialogs, which the user dismisses unless a test has an answer ready. */
export const androidDialog = { open: jest.fn(), dismiss: jest.fn() };

const DISMISSED = { action: 'dismissedAction' };

export function installAndroidDialogs() {
  androidDialog.open.mockResolvedValue(DISMISSED);
  for (const dialog of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
    NativeModules[`RNC${dialog}Picker`] = androidDialog;
  }
}

/** Chooses `date` in the picker that `open` brings up: a dialog on Android, a wheel on iOS. */
export async function chooseInPicker(label: string, date: Date, open: () => Promise<void>) {
  const chosen = { timestamp: date.getTime(), utcOffset: -date.getTimezoneOffset() };

  androidDialog.open.mockResolvedValue({ action: 'dateSetAction', ...chosen });
  await open();
  androidDialog.open.mockResolvedValue(DISMISSED);

  if (Platform.OS === 'ios') {
    const wheel = screen.getByLabelText(`${label} picker`);
    fireEvent(wheel, 'change', { nativeEvent: chosen });
  }
}
