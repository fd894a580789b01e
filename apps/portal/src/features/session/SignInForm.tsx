import { zodResolver } from '@hookform/resolvers/zod';
import { signInSchema } from '@smidgen/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { signIn } from '../../api/session';
import { Form, FormError, SubmitButton } from '../../forms/Form';
import { TextField } from '../../forms/TextField';

export function SignInForm({ fixedEmail = '' }: { fixedEmail?: string }): ReactElement {
  const form = useForm({
    defaultValues: { email: fixedEmail, password: '' },
    resolver: zodResolver(signInSchema),
  });
  const isFixed = fixedEmail !== '';

  return (
    <Form form={form} onSubmit={signIn}>
      <TextField
        name="email"
        label="Email"
        type="email"
        autoComplete="username"
        readOnly={isFixed}
        autoFocus={!isFixed}
      />
      <TextField
        name="password"
        label="Password"
        type="password"
        autoComplete="current-password"
        autoFocus={isFixed}
      />
      <FormError />
      <SubmitButton>Sign in</SubmitButton>
    </Form>
  );
}
