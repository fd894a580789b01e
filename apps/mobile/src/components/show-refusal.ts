import type { Refusal } from '@smidgen/core';
import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';

/** Puts a refusal beside its field if that is one of `fields`, and else in `errors.root`. */
export function showRefusal<Values extends FieldValues>(
  form: { setError: UseFormSetError<Values> },
  { message, field }: Refusal,
  fields: FieldPath<Values>[] = [],
): void {
  const name = fields.find((candidate) => candidate === field);
  form.setError(name ?? 'root', { message }, { shouldFocus: true });
}
