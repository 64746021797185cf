import { createContext } from 'react';
import { useRequiredContext } from '../../components/useRequiredContext';
import type { Database } from '../../database/openDatabase';

export type Session = {
  database: Database;
  /** Runs one sync after any that is in progress, and rejects if it does not complete. */
  runSync: () => Promise<void>;
  /** Starts a background sync soon, with retries. Debounced. */
  requestSync: () => void;
  close: () => Promise<void>;
};

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionProvider');
}
