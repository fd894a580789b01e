import type { ReactElement } from 'react';
import { LinkButton } from '../../components/Button';
import { Entrance } from './Entrance';
import { SignInForm } from './SignInForm';

export function SignInPage(): ReactElement {
  return (
    <Entrance
      title="Sign in"
      intro="For clinic staff. If you have no login yet, ask your clinic’s admin to invite you."
    >
      <SignInForm />
      <LinkButton variant="plain" to="/reset-password">
        Forgot your password?
      </LinkButton>
    </Entrance>
  );
}
