import type { ReactElement, ReactNode, SubmitEvent } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Button } from '../components/Button';
import { Failure } from '../components/Notice';
import styles from './Form.module.css';

export interface FormProps<Values extends FieldValues, Parsed> {
  form: UseFormReturn<Values, unknown, Parsed>;
  /** When it rejects, the form keeps what was typed and `FormError` shows why. */
  onSubmit: (parsed: Parsed) => Promise<void>;
  children: ReactNode;
}

export function Form<Values extends FieldValues, Parsed>({
  form,
  onSubmit,
  children,
}: FormProps<Values, Parsed>): ReactElement {
  const submit = form.handleSubmit((parsed) =>
    onSubmit(parsed).catch(({ message }: Error) => form.setError('root', { message })),
  );

  function submitThisFormOnly(event: SubmitEvent): void {
    // React bubbles a dialog's events to the form that opened it.
    event.stopPropagation();
    void submit(event);
  }

  return (
    <FormProvider {...form}>
      <form className={styles.form} noValidate onSubmit={submitThisFormOnly}>
        {children}
      </form>
    </FormProvider>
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
