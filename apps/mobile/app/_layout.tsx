import { CrashScreen } from '../src/shell/CrashScreen';

export { AppCrashScreen as ErrorBoundary } from '../src/shell/CrashScreen';
export { RootLayout as default } from '../src/shell/RootLayout';

export const unstable_settings = { anchor: 'index', screenErrorBoundary: CrashScreen };
