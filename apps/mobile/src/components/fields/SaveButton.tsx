import type { Refusal } from '@smidgen/core';
import type { ComponentProps, ReactElement } from 'react';
import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';
import { Button } from '../buttons/Button';
import { ErrorNotice } from '../feedback/Banner';

interface SaveButtonProps extends ComponentProps<typeof Button> {
  /** Why the last try failed. It shows above the button. */
  error: string | null | undefined;
}

export function SaveButton({ error, ...button }: SaveButtonProps): ReactElement {
  return (
    <>
      <ErrorNotice message={error} />
      <Button {...button} />
    </>
  );
}

/** Shows why a save was refused: beside its field if that is in `fields`, or else in `errors.root`. */
export function showRefusal<Values extends FieldValues>(
  form: { setError: UseFormSetError<Values> },
  { message, field }: Refusal,
  fields: FieldPath<Values>[] = [],
): void {
  const name = fields.find((candidate) => candidate === field);
  form.setError(name ?? 'root', { message }, { shouldFocus: true });
}
