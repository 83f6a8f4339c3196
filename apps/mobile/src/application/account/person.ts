import type { Access } from '@emberseal/domain/access/model';

import { Observable } from '../../db/Observable';
import { useSession, useSessionState, useWorkspace } from '../session';
import { useWatched } from '../watching';

const NOBODY = new Observable(null);

/** For the parts that are there before anyone signs in. Screens use `useMe`. */
export function usePerson(): Access | null {
  const state = useSessionState();
  return useWatched<Access | null>(
    state.phase === 'open' ? state.workspace.account.access : NOBODY,
  );
}

export function useSignOut() {
  const session = useSession();
  const workspace = useWorkspace();
  return { unsent: () => workspace.unsent(), signOut: () => session.signOut() };
}
