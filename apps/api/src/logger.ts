import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

export type { Logger };

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level }, destination);
}

interface ErrorDescription {
  errorType: string;
  errorCode?: string;
  frames?: string[];
  cause?: ErrorDescription;
}

/**
 * The only way that an error gets into a log. It leaves the message out, since Drizzle's quote
 * the query's parameters, PostgreSQL's quote values and a mail server's quote addresses.
 */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof Error)) return { errorType: typeof error };

  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    errorType: error.constructor.name,
    errorCode: 'code' in error ? String(error.code) : undefined,
    frames: stackLines.filter((line) => line.startsWith('    at ')).map((line) => line.trim()),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}
