import { zodResolver } from '@hookform/resolvers/zod';
import { signUpSchema, type Credentials } from '@smidgen/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useLocation, useNavigate } from 'react-router';
import { acceptInvitation, useInvitation } from '../../api/session';
import { LinkButton } from '../../components/buttons/Button';
import { Loading } from '../../components/feedback/Loading';
import { Form, FormError, SubmitButton } from '../../forms/Form';
import { TextField } from '../../forms/TextField';
import { SignedOutPage } from './SignedOutPage';
import { NewPasswordField } from './NewPasswordField';

export function AcceptInvitationPage(): ReactElement {
  const token = useLocation().hash.slice(1);
  const { data: invitation, error } = useInvitation(token);

  if (invitation) {
    return (
      <SignedOutPage
        title={`Join ${invitation.clinicName}`}
        intro={`Welcome, ${invitation.name}. Choose a password to finish.`}
      >
        <PasswordForm token={token} email={invitation.email} />
      </SignedOutPage>
    );
  }
  if (!error) return <Loading />;
  return (
    <SignedOutPage title="This invitation didn’t open" intro={error.message}>
      <LinkButton to="/">Go to sign-in</LinkButton>
    </SignedOutPage>
  );
}

function PasswordForm({ token, email }: { token: string; email: string }): ReactElement {
  const navigate = useNavigate();
  const form = useForm({
    defaultValues: { email, password: '' },
    resolver: zodResolver(signUpSchema),
  });

  async function accept({ password }: Credentials): Promise<void> {
    await acceptInvitation(token, password);
    await navigate('/', { replace: true });
  }

  return (
    <Form form={form} onSubmit={accept}>
      <TextField name="email" label="Email" type="email" autoComplete="username" readOnly />
      <NewPasswordField />
      <FormError />
      <SubmitButton>Accept invitation</SubmitButton>
    </Form>
  );
}
