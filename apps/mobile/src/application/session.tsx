import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import type { Access } from '@emberseal/domain/access/model';
import { daysLeft } from '@emberseal/domain/sync/clock';

import type { Services } from '../sync/Services';
import { Session, type SessionState } from '../sync/Session';
import type { Workspace } from '../sync/Workspace';
import { useWatched } from './watching';

export type { SessionState, Workspace };

const SessionContext = createContext<Session | null>(null);
const StateContext = createContext<SessionState>({ phase: 'starting' });

type Props = Readonly<{ services: Services; children: ReactNode }>;

export function SessionProvider({ services, children }: Props) {
  const [session] = useState(() => new Session(services));
  const state = useWatched(session.state);
  useEffect(() => {
    void session.start();
    return () => void session.stop();
  }, [session]);

  return (
    <SessionContext value={session}>
      <StateContext value={state}>{children}</StateContext>
    </SessionContext>
  );
}

/** For signing in and out, and for the calls that need nobody signed in. */
export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession needs a SessionProvider above it.');
  return session;
}

export const useSessionState = () => use(StateContext);

export function useThemeChoice() {
  const session = useSession();
  const choice = useWatched(session.theme);
  return [choice, (next: typeof choice) => session.chooseTheme(next)] as const;
}

/** For use cases in this layer. Screens call those, not the workspace. */
export function useWorkspace(): Workspace {
  const state = useSessionState();
  if (state.phase !== 'open') throw new Error('useWorkspace needs someone signed in.');
  return state.workspace;
}

/** The signed-in user. */
export function useMe(): Access {
  return useWatched(useWorkspace().account.access);
}

export function useSessionDetails() {
  const { email, lastSyncAt, contact } = useWatched(useWorkspace().account.session);
  return { email, lastSyncAt, daysLeft: daysLeft(contact) };
}
