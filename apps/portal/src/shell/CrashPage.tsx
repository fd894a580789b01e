import type { ReactElement } from 'react';
import { Button } from '../components/Button';
import { Entrance } from '../features/session/Entrance';

export function CrashPage(): ReactElement {
  return (
    <Entrance
      title="Something went wrong"
      intro="Everything that was saved is safe. Reload the page to carry on."
    >
      <Button variant="main" onClick={() => window.location.reload()}>
        Reload
      </Button>
    </Entrance>
  );
}
