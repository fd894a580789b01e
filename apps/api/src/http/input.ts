import { z } from 'zod';
import { invalidInput, notFound } from '../errors';

/** Parses a body, a query or path parameters. Throws a 400 with the first issue and its field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input ?? {});
  if (result.success) return result.data;

  const { message, field } = firstIssue(result.error);
  throw invalidInput(message, field);
}

export function firstIssue(error: z.ZodError): { message: string; field?: string } {
  const [issue] = error.issues;
  return {
    message: issue?.message ?? 'That is not valid.',
    field: issue?.path.join('.') || undefined,
  };
}

/** A malformed id gets the same 404 as an unknown one. */
export function idInPath(text: string): string {
  const id = z.uuid().safeParse(text).data;
  if (!id) throw notFound();
  return id;
}
