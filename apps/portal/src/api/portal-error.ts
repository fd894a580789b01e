import type { ApiErrorBody } from '@smidgen/core';

/** Its message is fit for the screen. */
export class PortalError extends Error {
  readonly code: string;
  readonly field: string | undefined;

  constructor({ code, message, field }: ApiErrorBody) {
    super(message);
    this.code = code;
    this.field = field;
  }
}

export function hasCode(error: unknown, code: string): boolean {
  return error instanceof PortalError && error.code === code;
}

/** Without a refusal from the rules, a save may have gone through although it seemed to fail. */
export function mayHaveBeenSaved(error: unknown): boolean {
  return ['unreachable', 'server_error', 'database_unavailable'].some((it) => hasCode(error, it));
}
