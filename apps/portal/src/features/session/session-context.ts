import type { StaffSession } from '@smidgen/core';
import { createContext, use } from 'react';

export const SessionContext = createContext<StaffSession | null>(null);

export function useSession(): StaffSession {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession needs a SessionGate above it.');
  return session;
}
