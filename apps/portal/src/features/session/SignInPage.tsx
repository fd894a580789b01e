import type { ReactElement } from 'react';
import { LinkButton } from '../../components/buttons/Button';
import { SignedOutPage } from './SignedOutPage';
import { SignInForm } from './SignInForm';

export function SignInPage(): ReactElement {
  return (
    <SignedOutPage
      title="Sign in"
      intro="For clinic staff. If you have no login yet, ask your clinic’s admin to invite you."
    >
      <SignInForm />
      <LinkButton variant="plain" to="/reset-password">
        Forgot your password?
      </LinkButton>
    </SignedOutPage>
  );
}
