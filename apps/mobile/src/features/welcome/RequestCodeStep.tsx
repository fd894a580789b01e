import { zodResolver } from '@hookform/resolvers/zod';
import { resetRequestSchema } from '@smidgen/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormTextField, SaveButton, Screen, Text, showRefusal } from '../../components';
import { useActions } from '../../store';
import { EMAIL_INPUT } from './input-hints';

interface RequestCodeStepProps {
  email: string;
  onSent: (email: string) => void;
}

export function RequestCodeStep({ email, onSent }: RequestCodeStepProps): ReactElement {
  const { requestPasswordReset } = useActions();
  const form = useForm({ resolver: zodResolver(resetRequestSchema), defaultValues: { email } });
  const { errors, isSubmitting } = form.formState;

  const submit = form.handleSubmit(async (request) => {
    const outcome = await requestPasswordReset(request.email);
    if (outcome.ok) onSent(request.email);
    else showRefusal(form, outcome, ['email']);
  });

  return (
    <Screen title="Reset password">
      <Text color="quiet">
        Enter the email that you sign in with. We’ll send it a code for choosing a new password.
      </Text>
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        {...EMAIL_INPUT}
        returnKeyType="send"
        onSubmitEditing={() => !isSubmitting && void submit()}
      />
      <SaveButton
        label="Send code"
        error={errors.root?.message}
        busy={isSubmitting}
        onPress={submit}
      />
    </Screen>
  );
}
