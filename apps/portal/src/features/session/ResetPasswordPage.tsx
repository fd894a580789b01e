import { zodResolver } from '@hookform/resolvers/zod';
import { resetConfirmSchema, resetRequestSchema, type ResetConfirmation } from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useNavigate } from 'react-router';
import { requestPasswordReset, resetPassword } from '../../api/session';
import { Button, LinkButton } from '../../components/Button';
import { Form, FormError, SubmitButton } from '../../forms/Form';
import { TextField } from '../../forms/TextField';
import { Entrance } from './Entrance';
import { NewPasswordField } from './NewPasswordField';

export function ResetPasswordPage(): ReactElement {
  const [email, setEmail] = useState<string | null>(null);
  if (email === null) return <AskForCode onSent={setEmail} />;
  return <ChoosePassword email={email} onBack={() => setEmail(null)} />;
}

function AskForCode({ onSent }: { onSent: (email: string) => void }): ReactElement {
  const form = useForm({ defaultValues: { email: '' }, resolver: zodResolver(resetRequestSchema) });

  async function sendCode({ email }: { email: string }): Promise<void> {
    await requestPasswordReset(email);
    onSent(email);
  }

  return (
    <Entrance title="Reset your password" intro="We’ll email you a code of 8 digits.">
      <Form form={form} onSubmit={sendCode}>
        <TextField name="email" label="Email" type="email" autoComplete="username" autoFocus />
        <FormError />
        <SubmitButton>Send code</SubmitButton>
      </Form>
      <LinkButton variant="plain" to="/">
        Back to sign-in
      </LinkButton>
    </Entrance>
  );
}

function ChoosePassword({ email, onBack }: { email: string; onBack: () => void }): ReactElement {
  const navigate = useNavigate();
  const form = useForm({
    defaultValues: { email, code: '', password: '' },
    resolver: zodResolver(resetConfirmSchema),
  });

  async function reset(confirmation: ResetConfirmation): Promise<void> {
    await resetPassword(confirmation);
    await navigate('/', { replace: true });
  }

  return (
    <Entrance
      title="Check your email"
      intro={`If ${email} has a login, a code is on its way. It works for 15 minutes.`}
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
      <Button variant="plain" onClick={onBack}>
        Send a new code
      </Button>
    </Entrance>
  );
}
