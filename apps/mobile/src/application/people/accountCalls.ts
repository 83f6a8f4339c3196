import { useMemo } from 'react';

import type { AccountCalls, Refused } from '@emberseal/domain/access/calls';
import { Refusal } from '@emberseal/domain/commands/define';
import type { Denial } from '@emberseal/domain/sync/wire';

import { granted, type Calls, type Server } from '../../sync/Server';
import { useSession, useWorkspace } from '../session';

type Name = keyof AccountCalls;
type Accepted<N extends Name> = Exclude<Calls[N]['reply'], Refused | Denial>;

function callerOn(server: Server) {
  return async <N extends Name>(name: N, request: Calls[N]['request']) => {
    const reply = granted<object>(await server.call(name, request));
    if ('refused' in reply) throw new Refusal(String(reply.refused));
    return reply as Accepted<N>;
  };
}

export type AccountCaller = ReturnType<typeof callerOn>;

/** Calls an account function, and throws a plain message if it is refused or out of reach. */
export function useAccountCall(): AccountCaller {
  const { server } = useSession().services;
  return useMemo(() => callerOn(server), [server]);
}

/** The same for admins, whose lists show the change by the time that it resolves. */
export function useAdminCall(): AccountCaller {
  const call = useAccountCall();
  const { scheduler } = useWorkspace();
  return async (name, request) => {
    const reply = await call(name, request);
    await scheduler.syncNow();
    return reply;
  };
}
