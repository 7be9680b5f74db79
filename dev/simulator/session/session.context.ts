import { createContext, use } from 'react';
import type { SimulatorSession } from './simulator-session';

export const SessionContext = createContext<SimulatorSession | null>(null);

export function useSession(): SimulatorSession {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession requires a SessionContext provider, received null');
  return session;
}
