import { zodResolver } from '@hookform/resolvers/zod';
import { signUpSchema, type Credentials } from '@smidgen/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useLocation, useNavigate } from 'react-router';
import { acceptInvitation, useInvitation } from '../../api/session';
import { LinkButton } from '../../components/Button';
import { Loading } from '../../components/Loading';
import { Form, FormError, SubmitButton } from '../../forms/Form';
import { TextField } from '../../forms/TextField';
import { Entrance } from './Entrance';
import { NewPasswordField } from './NewPasswordField';

export function AcceptInvitationPage(): ReactElement {
  const token = useLocation().hash.slice(1);
  const { data: invitation, error } = useInvitation(token);

  if (invitation) {
    return (
      <Entrance
        title={`Join ${invitation.clinicName}`}
        intro={`Welcome, ${invitation.name}. Choose a password to finish.`}
      >
        <PasswordForm token={token} email={invitation.email} />
      </Entrance>
    );
  }
  if (!error) return <Loading />;
  return (
    <Entrance title="This invitation didn’t open" intro={error.message}>
      <LinkButton to="/">Go to sign-in</LinkButton>
    </Entrance>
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
