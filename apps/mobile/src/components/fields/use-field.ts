import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';

/** The props that tie a checkbox, a choice or a picker to one field of a react-hook-form form. */
export function useField<Typed extends FieldValues, Name extends FieldPath<Typed>, Parsed>(
  control: Control<Typed, unknown, Parsed>,
  name: Name,
): { value: FieldPathValue<Typed, Name>; onChange: (value: unknown) => void; error?: string } {
  const { field, fieldState } = useController({ control, name });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}
