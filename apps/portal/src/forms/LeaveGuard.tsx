import type { ReactElement } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';
import { Button } from '../components/buttons/Button';
import { Dialog } from '../components/dialogs/Dialog';
import { Row } from '../components/layout/Layout';

const askBeforeUnload = (event: BeforeUnloadEvent): void => event.preventDefault();

/** While it is mounted, leaving the page asks first. */
export function LeaveGuard(): ReactElement | null {
  useBeforeUnload(askBeforeUnload);
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) => currentLocation.pathname !== nextLocation.pathname,
  );
  if (blocker.state !== 'blocked') return null;

  return (
    <Dialog
      title="Leave without saving?"
      description="What you changed on this page will be lost."
      onClose={() => blocker.reset()}
    >
      <Row justify="end">
        <Button onClick={() => blocker.reset()}>Keep editing</Button>
        <Button variant="danger" onClick={() => blocker.proceed()}>
          Discard and leave
        </Button>
      </Row>
    </Dialog>
  );
}
