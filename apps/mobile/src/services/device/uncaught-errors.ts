import type { ErrorReporter } from '../error-reporter';

/** React Native's types leave this part of Hermes out. */
declare const HermesInternal: {
  enablePromiseRejectionTracker: (options: {
    allRejections: boolean;
    onUnhandled: (id: number, error: unknown) => void;
  }) => void;
};

/** Reports the errors and rejections that nothing else caught. The entry point calls it once. */
export function reportUncaughtErrors(errors: ErrorReporter): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();

  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    errors.report('uncaught', error);
    // The default handler ends the app, so the report is written first.
    void errors.list().then(() => defaultHandler(error, isFatal));
  });

  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => errors.report('unhandled-rejection', error),
  });
}
