import type { ReactElement } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Button } from '../components/buttons/Button';
import { Dialog, type DialogProps } from '../components/dialogs/Dialog';
import { Row } from '../components/layout/Layout';
import { Form, FormError, SubmitButton, type FormProps } from './Form';
import styles from './FormDialog.module.css';

/** Closes once its form is saved. */
export function FormDialog<Values extends FieldValues, Parsed>({
  form,
  onSubmit,
  submitLabel,
  children,
  ...dialog
}: DialogProps & FormProps<Values, Parsed> & { submitLabel: string }): ReactElement {
  const { isDirty } = useFormState({ control: form.control });

  return (
    <Dialog {...dialog} hasUnsavedChanges={isDirty}>
      <Form form={form} onSubmit={(parsed) => onSubmit(parsed).then(dialog.onClose)}>
        {children}
        <div className={styles.footer}>
          <FormError />
          <Row justify="end">
            <Button onClick={dialog.onClose}>Cancel</Button>
            <SubmitButton>{submitLabel}</SubmitButton>
          </Row>
        </div>
      </Form>
    </Dialog>
  );
}
