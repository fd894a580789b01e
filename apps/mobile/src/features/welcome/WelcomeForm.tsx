import { zodResolver } from '@hookform/resolvers/zod';
import { DISCLAIMER, signInSchema, signUpSchema, type Credentials } from '@smidgen/core';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import {
  Button,
  Checkbox,
  Column,
  ErrorNotice,
  FormTextField,
  Inline,
  showRefusal,
} from '../../components';
import { useDisclaimer } from '../../hooks/use-disclaimer';
import { useActions } from '../../store';
import { EMAIL_INPUT, NEW_PASSWORD_INPUT } from './input-hints';

export function WelcomeForm(): ReactElement {
  const router = useRouter();
  const { signIn, signUp } = useActions();
  const disclaimer = useDisclaimer();
  // Whoever has ticked the disclaimer on this phone before most likely has an account.
  const [isNew, setIsNew] = useState(!disclaimer.accepted);
  const form = useForm({
    resolver: zodResolver(isNew ? signUpSchema : signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const { errors, isSubmitted, isSubmitting } = form.formState;

  const submit = form.handleSubmit(async (credentials: Credentials) => {
    if (!disclaimer.accepted) return;
    const outcome = await (isNew ? signUp(credentials) : signIn(credentials));
    if (!outcome.ok) showRefusal(form, outcome, ['email', 'password']);
  });

  function switchForm(): void {
    form.reset(form.getValues());
    setIsNew(!isNew);
  }

  function resetPassword(): void {
    router.navigate({ pathname: '/reset-password', params: { email: form.getValues('email') } });
  }

  return (
    <Column gap="md">
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        {...EMAIL_INPUT}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        password
        {...(isNew ? NEW_PASSWORD_INPUT : { autoComplete: 'current-password' })}
        returnKeyType={disclaimer.accepted ? 'go' : 'done'}
        onSubmitEditing={() => disclaimer.accepted && !isSubmitting && void submit()}
      />
      <Checkbox
        label="I understand"
        description={DISCLAIMER}
        value={disclaimer.accepted}
        onChange={disclaimer.setAccepted}
        error={isSubmitted && !disclaimer.accepted ? 'Tick “I understand” to go on.' : undefined}
      />
      <ErrorNotice message={errors.root?.message} />
      <Column gap="xs">
        <Button label={isNew ? 'Create account' : 'Sign in'} busy={isSubmitting} onPress={submit} />
        {isNew ? (
          <Button label="I have an account" variant="text" onPress={switchForm} />
        ) : (
          <Inline justify="space-around" gap={undefined} wrap>
            <Button label="Forgot password?" variant="text" onPress={resetPassword} />
            <Button label="I’m new here" variant="text" onPress={switchForm} />
          </Inline>
        )}
      </Column>
    </Column>
  );
}
