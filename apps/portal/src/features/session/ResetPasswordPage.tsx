import { zodResolver } from '@hookform/resolvers/zod';
import { resetConfirmSchema, resetRequestSchema, type ResetConfirmation } from '@smidgen/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { IoMailOutline } from 'react-icons/io5';
import { useNavigate } from 'react-router';
import { requestPasswordReset, resetPassword } from '../../api/session';
import { Button, LinkButton } from '../../components/buttons/Button';
import { Failure, Notice } from '../../components/feedback/Notice';
import { Stack } from '../../components/layout/Layout';
import { Form, FormError, SubmitButton } from '../../forms/Form';
import { TextField } from '../../forms/TextField';
import { SignedOutPage } from './SignedOutPage';
import { NewPasswordField } from './NewPasswordField';

export function ResetPasswordPage(): ReactElement {
  const [email, setEmail] = useState<string | null>(null);
  if (email === null) return <AskForCode onHasCode={setEmail} />;
  return <ChoosePassword email={email} onBack={() => setEmail(null)} />;
}

function AskForCode({ onHasCode }: { onHasCode: (email: string) => void }): ReactElement {
  const form = useForm({ defaultValues: { email: '' }, resolver: zodResolver(resetRequestSchema) });

  async function sendCode({ email }: { email: string }): Promise<void> {
    await requestPasswordReset(email);
    onHasCode(email);
  }
  const enterCodeInHand = form.handleSubmit(({ email }) => onHasCode(email));

  return (
    <SignedOutPage title="Reset your password" intro="We’ll email you a code of 8 digits.">
      <Form form={form} onSubmit={sendCode}>
        <TextField name="email" label="Email" type="email" autoComplete="username" autoFocus />
        <FormError />
        <SubmitButton>Send code</SubmitButton>
      </Form>
      <Stack gap="xs">
        <Button variant="plain" onClick={() => void enterCodeInHand()}>
          I already have a code
        </Button>
        <LinkButton variant="plain" to="/">
          Back to sign-in
        </LinkButton>
      </Stack>
    </SignedOutPage>
  );
}

function ChoosePassword({ email, onBack }: { email: string; onBack: () => void }): ReactElement {
  const navigate = useNavigate();
  const form = useForm({
    defaultValues: { email, code: '', password: '' },
    resolver: zodResolver(resetConfirmSchema),
  });
  const newCode = useMutation({
    mutationFn: requestPasswordReset,
    onSuccess: () => form.reset({ ...form.getValues(), code: '' }),
  });

  async function reset(confirmation: ResetConfirmation): Promise<void> {
    newCode.reset();
    await resetPassword(confirmation);
    await navigate('/', { replace: true });
  }

  return (
    <SignedOutPage
      title="Check your email"
      intro={`If ${email} has a login, the code goes there. Use the newest one within 15 minutes.`}
    >
      <Form form={form} onSubmit={reset}>
        <TextField
          name="code"
          label="Code"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
        />
        <NewPasswordField />
        <FormError />
        <SubmitButton>Save and sign in</SubmitButton>
      </Form>
      <Failure message={newCode.error?.message} />
      {newCode.isSuccess && (
        <Notice tone="tint" icon={IoMailOutline} role="status">
          A new code is on its way.
        </Notice>
      )}
      <Stack gap="xs">
        <Button variant="plain" disabled={newCode.isPending} onClick={() => newCode.mutate(email)}>
          Send a new code
        </Button>
        <Button variant="plain" onClick={onBack}>
          Use another email
        </Button>
      </Stack>
    </SignedOutPage>
  );
}
