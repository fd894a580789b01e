import { format } from 'node:util';
import { printElementsBriefly } from './brief-elements';
import { installAndroidDialogs } from './native-picker';

// React takes a stack trace for each element that it draws, and Jest's are 100 frames deep.
Error.stackTraceLimit = 10;

installAndroidDialogs();
printElementsBriefly();

let warnings: string[] = [];

beforeEach(() => {
  // As on a phone, real requests draw whenever they end, and not inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  // Compiling a screen for the first time can take longer than a request is given.
  jest.spyOn(AbortSignal, 'timeout').mockImplementation(() => new AbortController().signal);

  warnings = [];
  for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation((...parts) => warnings.push(format(...parts)));
  }
});

afterEach(() => {
  if (warnings.length > 0) throw new Error(`The app logged:\n${warnings.join('\n')}`);
});
