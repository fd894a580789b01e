import { useFormContext, useFormState } from 'react-hook-form';

/** The message for one field of the surrounding form, or for a list as a whole. */
export function useFieldError(name: string): string | undefined {
  const { getFieldState } = useFormContext();
  const { error } = getFieldState(name, useFormState({ name }));
  return error?.message ?? error?.root?.message;
}
