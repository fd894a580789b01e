import type { ReactElement, ReactNode, SubmitEvent } from 'react';
import {
  FormProvider,
  useFormContext,
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { PortalError } from '../api/portal-error';
import { Button } from '../components/buttons/Button';
import { Failure } from '../components/feedback/Notice';
import styles from './Form.module.css';

export interface FormProps<Values extends FieldValues, Parsed> {
  form: UseFormReturn<Values, unknown, Parsed>;
  /** If it rejects, what was typed stays, and its field or else `FormError` shows why. */
  onSubmit: (parsed: Parsed) => Promise<void>;
  children: ReactNode;
}

export function Form<Values extends FieldValues, Parsed>({
  form,
  ...rest
}: FormProps<Values, Parsed>): ReactElement {
  return (
    <FormProvider {...form}>
      <FormElement {...rest} />
    </FormProvider>
  );
}

function FormElement<Parsed>({
  onSubmit,
  children,
}: Omit<FormProps<FieldValues, Parsed>, 'form'>): ReactElement {
  const { handleSubmit, getValues, setError } = useFormContext<FieldValues, unknown, Parsed>();

  function showFailure(error: Error): void {
    const field = error instanceof PortalError ? error.field : undefined;
    const place = field && field in getValues() ? field : 'root';
    setError(place, { message: error.message }, { shouldFocus: true });
  }

  function submit(event: SubmitEvent): void {
    // React bubbles a dialog's events to the form that opened it.
    event.stopPropagation();
    void handleSubmit((parsed) => onSubmit(parsed).catch(showFailure))(event);
  }

  return (
    <form className={styles.form} noValidate onSubmit={submit}>
      {children}
    </form>
  );
}

export function FormError(): ReactElement {
  return <Failure message={useFormState().errors.root?.message} />;
}

export function SubmitButton({ children }: { children: string }): ReactElement {
  const { isSubmitting } = useFormState();
  return (
    <Button type="submit" variant="main" disabled={isSubmitting}>
      {children}
    </Button>
  );
}
