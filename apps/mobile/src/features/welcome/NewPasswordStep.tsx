import { zodResolver } from '@hookform/resolvers/zod';
import { resetConfirmSchema } from '@smidgen/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import {
  Banner,
  Button,
  FormTextField,
  SaveButton,
  Screen,
  showRefusal,
  useToast,
} from '../../components';
import { useActions } from '../../store';
import { NEW_PASSWORD_INPUT } from './input-hints';

interface NewPasswordStepProps {
  email: string;
  onBack: () => void;
}

export function NewPasswordStep({ email, onBack }: NewPasswordStepProps): ReactElement {
  const router = useRouter();
  const toast = useToast();
  const { confirmPasswordReset, requestPasswordReset, signIn } = useActions();
  const form = useForm({
    resolver: zodResolver(resetConfirmSchema),
    defaultValues: { email, code: '', password: '' },
  });
  const { errors, isSubmitting } = form.formState;

  const submit = form.handleSubmit(async (confirmation) => {
    const reset = await confirmPasswordReset(confirmation);
    if (!reset.ok) return showRefusal(form, reset, ['code', 'password']);

    // The code is spent, so this screen is left even if signing in fails.
    const signedIn = await signIn({ email, password: confirmation.password });
    toast(signedIn.ok ? 'Password changed' : 'Password changed. Sign in with the new one.');
    router.dismissTo(signedIn.ok ? '/' : '/welcome');
  });

  async function sendAgain(): Promise<void> {
    const outcome = await requestPasswordReset(email);
    if (outcome.ok) toast('A new code is on its way');
    else showRefusal(form, outcome);
  }

  return (
    <Screen title="Choose a new password" onBack={onBack}>
      <Banner
        icon="mail-outline"
        title="Check your email"
        message={`If ${email} has an account, a code is on its way. It works for 15\u00a0minutes.`}
      />
      <FormTextField
        control={form.control}
        name="code"
        label="Code"
        placeholder="8 digits"
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <FormTextField
        control={form.control}
        name="password"
        label="New password"
        hint="Your other phones will be signed out."
        password
        {...NEW_PASSWORD_INPUT}
        returnKeyType="go"
        onSubmitEditing={() => !isSubmitting && void submit()}
      />
      <SaveButton
        label="Save and sign in"
        error={errors.root?.message}
        busy={isSubmitting}
        onPress={submit}
      />
      <Button label="Send a new code" variant="text" size="small" onPress={sendAgain} />
    </Screen>
  );
}
