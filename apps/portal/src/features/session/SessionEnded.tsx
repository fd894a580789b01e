import { Content, Portal, Root, Title } from '@radix-ui/react-dialog';
import type { ReactElement } from 'react';
import { signOut, reloadPortal } from '../../api/session';
import { Button } from '../../components/buttons/Button';
import { SignedOutPage } from './SignedOutPage';
import styles from './SignedOutPage.module.css';
import { SignInForm } from './SignInForm';

const TITLE = 'Your session ended';

/** Covers the page without unmounting it, so that patients are hidden and typed work is kept. */
export function SessionEnded({ email }: { email: string }): ReactElement {
  return (
    <Root open>
      <Portal>
        <Content className={styles.cover} aria-describedby={undefined}>
          <Title hidden>{TITLE}</Title>
          <SignedOutPage
            title={TITLE}
            intro="Sign in to carry on. Whatever you had typed is still there."
          >
            <SignInForm fixedEmail={email} />
            <Button variant="plain" onClick={() => void signOut().catch(reloadPortal)}>
              Sign in as someone else
            </Button>
          </SignedOutPage>
        </Content>
      </Portal>
    </Root>
  );
}
