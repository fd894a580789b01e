import { format } from 'node:util';
import { configure } from '@testing-library/react-native';
import { installAndroidDialogs } from './native-picker';

configure({ asyncUtilTimeout: 5000 });
installAndroidDialogs();

let complaints: string[] = [];

beforeEach(() => {
  // As on a phone, real requests and timers draw whenever they end, and not inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  complaints = [];
  for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation((...parts) => complaints.push(format(...parts)));
  }
});

afterEach(() => {
  if (complaints.length > 0) throw new Error(`The app complained:\n${complaints.join('\n')}`);
});
