import { openURL } from 'expo-linking';

export interface Dialer {
  /** Opens the dialer on this number. False where there is none, as on a tablet. */
  call: (phoneNumber: string) => Promise<boolean>;
}

export const deviceDialer: Dialer = {
  async call(phoneNumber) {
    // `canOpenURL` can refuse a number that would dial, so the only test is to try.
    try {
      await openURL(`tel:${phoneNumber.replace(/[\s()./-]/g, '')}`);
      return true;
    } catch {
      return false;
    }
  },
};
