import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

const UNIQUE_VIOLATION = '23505';

/** How PostgreSQL's error codes begin when the fault is not the query's. */
const UNAVAILABLE_CODES = {
  connectionFailed: '08',
  readOnlyAfterFailover: '25006',
  transactionTimedOut: '25P03',
  loginRefused: '28',
  noSuchDatabase: '3D000',
  outOfResources: '53',
  lockTimedOut: '55P03',
  statementTimedOutOrShuttingDown: '57',
};

/** Drizzle wraps the errors of its own queries. This wraps those of a direct call to the driver. */
export function throwAsQueryError(cause: Error): never {
  throw new DrizzleQueryError('', [], cause);
}

/** Undefined if PostgreSQL gave no answer at all. */
function codeOf({ cause }: DrizzleQueryError): string | undefined {
  return cause instanceof DatabaseError ? cause.code : undefined;
}

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof DrizzleQueryError && codeOf(error) === UNIQUE_VIOLATION;
}

/** The database is away, silent or too busy, so the same request may work later. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return false;
  const code = codeOf(error);
  if (code === undefined) return true;
  return Object.values(UNAVAILABLE_CODES).some((start) => code.startsWith(start));
}
