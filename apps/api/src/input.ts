import type { z } from 'zod';
import { ApiError } from './errors';

/** Reads a body, a query or path parameters, and refuses with the first fault and its field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input ?? {});
  if (result.success) return result.data;

  const { message, field } = firstFault(result.error);
  throw new ApiError(400, 'invalid_input', message, field);
}

export function firstFault(error: z.ZodError): { message: string; field?: string } {
  const [issue] = error.issues;
  return {
    message: issue?.message ?? 'That is not valid.',
    field: issue?.path.join('.') || undefined,
  };
}
