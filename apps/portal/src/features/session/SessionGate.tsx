import type { StaffSession } from '@smidgen/core';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { reloadPortal, useSessionQuery } from '../../api/session';
import { Loading } from '../../components/feedback/Loading';
import { SessionContext } from './session-context';
import { SessionEnded } from './SessionEnded';
import { SignInPage } from './SignInPage';

/** A tab belongs to whoever first signed in to it. */
export function SessionGate({ children }: { children: ReactNode }): ReactElement {
  const { data: current, isLoading, isFetched } = useSessionQuery();
  const [owner, setOwner] = useState<StaffSession | null>(null);

  const isSomeoneElse = Boolean(current && owner && current.staff.id !== owner.staff.id);
  if (current && current !== owner && !isSomeoneElse) setOwner(current);

  useEffect(() => {
    if (isSomeoneElse) reloadPortal();
  }, [isSomeoneElse]);

  if (isLoading && !isFetched) return <Loading />;
  if (!owner) return <SignInPage />;

  const hasEnded = current !== owner;
  return (
    <SessionContext value={owner}>
      <div style={{ visibility: hasEnded ? 'hidden' : 'visible' }}>{children}</div>
      {hasEnded && <SessionEnded email={owner.staff.email} />}
    </SessionContext>
  );
}
