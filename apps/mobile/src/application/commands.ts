import { useMemo, useSyncExternalStore } from 'react';

import { levelOn, type Rights } from '@emberseal/domain/access/permissions';
import { localDay } from '@emberseal/domain/calendar/dates';
import { SHARED } from '@emberseal/domain/commands/collections';
import { COMMANDS, type CommandType } from '@emberseal/domain/commands/registry';

import { useMe, useWorkspace } from './session';

/** `run` and `runAll` resolve once the change is safe on the device, and throw a plain message. */
export function useCommands() {
  const workspace = useWorkspace();
  return useMemo(
    () => ({
      run: workspace.run.bind(workspace),
      runAll: workspace.runAll.bind(workspace),
      newId: workspace.services.newId,
      nextNumber: () => workspace.account.nextNumber(),
    }),
    [workspace],
  );
}

/** The time and the day, put right where the device's clock is wrong. */
export function useClock() {
  const { account } = useWorkspace();
  return useMemo(
    () => ({ now: () => account.now(), today: () => localDay(account.now()) }),
    [account],
  );
}

export function useRights(scope: string): Rights {
  const me = useMe();
  const { view } = useWorkspace().store;
  const summary = useMemo(() => view.summary(scope), [view, scope]);
  const level = useSyncExternalStore(summary.subscribe, () => {
    const site = summary.get()?.site;
    return site ? levelOn(site.teams, me) : null;
  });
  return useMemo(() => ({ role: me.role, level }), [me.role, level]);
}

/** Whether to show the control for a command: the very check that the server will make. */
export function useCan(type: CommandType, scope: string = SHARED): boolean {
  const rights = useRights(scope);
  const { allow, scope: kind } = COMMANDS[type];
  return allow(kind === 'newSite' ? { ...rights, level: 'write' } : rights);
}
