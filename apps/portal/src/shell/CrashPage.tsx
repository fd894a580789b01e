import type { ReactElement } from 'react';
import { Button } from '../components/buttons/Button';
import { SignedOutPage } from '../features/session/SignedOutPage';

export function CrashPage(): ReactElement {
  return (
    <SignedOutPage
      title="Something went wrong"
      intro="Everything that was saved is safe. Reload the page to carry on."
    >
      <Button variant="main" onClick={() => window.location.reload()}>
        Reload
      </Button>
    </SignedOutPage>
  );
}
