import { zodResolver } from '@hookform/resolvers/zod';
import { changeEmailSchema, emailSchema, refuse } from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button, FormTextField, SaveButton, Screen, showRefusal } from '../../components';
import { useAccount, useActions, type Outcome } from '../../store';
import { FormIntro } from '../welcome/FormIntro';
import { EMAIL_INPUT } from '../welcome/input-hints';
import { EmailCodeStep } from './EmailCodeStep';

export function ChangeEmailScreen(): ReactElement {
  const { requestEmailChange } = useActions();
  const account = useAccount();
  const [codeSentTo, setCodeSentTo] = useState<string | null>(null);
  const form = useForm({
    resolver: zodResolver(changeEmailSchema),
    defaultValues: { email: '', password: '' },
  });
  const { errors, isSubmitting } = form.formState;

  const submit = form.handleSubmit(async (change) => {
    const outcome = await requestEmailChange(change);
    if (outcome.ok) setCodeSentTo(change.email);
    else showRefusal(form, outcome, ['email', 'password']);
  });

  async function skipToCode(): Promise<void> {
    const isValid = await form.trigger('email', { shouldFocus: true });
    if (isValid) setCodeSentTo(emailSchema.parse(form.getValues('email')));
  }

  async function sendAgain(): Promise<Outcome> {
    const change = changeEmailSchema.safeParse(form.getValues()).data;
    if (!change) return refuse('For a new code, go back and enter your password.');
    return requestEmailChange(change);
  }

  if (codeSentTo !== null) {
    return (
      <EmailCodeStep
        email={codeSentTo}
        reason="Enter the code from our email. From then on, you sign in with this address."
        doneMessage="Email changed"
        sendCode={sendAgain}
        onBack={() => setCodeSentTo(null)}
      />
    );
  }

  return (
    <Screen title="Change email">
      <FormIntro
        icon="mail-outline"
        title="Your current email"
        email={account?.email}
        message="We’ll send a code to the new address. Nothing changes until you enter it, and your phones stay signed in."
      />
      <FormTextField
        control={form.control}
        name="email"
        label="New email"
        {...EMAIL_INPUT}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        hint="To confirm that it’s you"
        password
        autoComplete="current-password"
        returnKeyType="send"
        onSubmitEditing={() => !isSubmitting && void submit()}
      />
      <SaveButton
        label="Send code"
        error={errors.root?.message}
        busy={isSubmitting}
        onPress={submit}
      />
      <Button label="I already have a code" variant="text" size="small" onPress={skipToCode} />
    </Screen>
  );
}
