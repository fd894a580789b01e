import { zodResolver } from '@hookform/resolvers/zod';
import { resetRequestSchema } from '@smidgen/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button, FormTextField, SaveButton, Screen, showRefusal } from '../../components';
import { useActions } from '../../store';
import { FormIntro } from './FormIntro';
import { EMAIL_INPUT } from './input-hints';

interface RequestCodeStepProps {
  email: string;
  onHasCode: (email: string) => void;
}

export function RequestCodeStep({ email, onHasCode }: RequestCodeStepProps): ReactElement {
  const { requestPasswordReset } = useActions();
  const form = useForm({ resolver: zodResolver(resetRequestSchema), defaultValues: { email } });
  const { errors, isSubmitting } = form.formState;

  const sendCode = form.handleSubmit(async (request) => {
    const outcome = await requestPasswordReset(request.email);
    if (outcome.ok) onHasCode(request.email);
    else showRefusal(form, outcome, ['email']);
  });
  const skipToCode = form.handleSubmit((request) => onHasCode(request.email));

  return (
    <Screen title="Reset password">
      <FormIntro
        icon="key-outline"
        title="We’ll email you a code"
        message="With it you can choose a new password. Your patients and their logs stay as they are."
      />
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        {...EMAIL_INPUT}
        returnKeyType="send"
        onSubmitEditing={() => !isSubmitting && void sendCode()}
      />
      <SaveButton
        label="Send code"
        error={errors.root?.message}
        busy={isSubmitting}
        onPress={sendCode}
      />
      <Button label="I already have a code" variant="text" size="small" onPress={skipToCode} />
    </Screen>
  );
}
