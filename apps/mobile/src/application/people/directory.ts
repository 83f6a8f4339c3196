import { useMemo } from 'react';

import type { User } from '@emberseal/domain/access/model';
import { SHARED } from '@emberseal/domain/commands/collections';
import { byName } from '@emberseal/domain/text/compareText';

import { useRows, useSiteSummaries } from '../rows';

const sorted = <T extends { name: string }>(rows: readonly T[]) => [...rows].sort(byName);

export type Directory = NonNullable<ReturnType<typeof useDirectory>>;

/** The organisation's people, teams and sites, each in order of name. */
export function useDirectory() {
  const users = useRows(SHARED, 'users');
  const teams = useRows(SHARED, 'teams');
  const summaries = useSiteSummaries();
  const sites = useMemo(() => sorted(summaries.map(({ site }) => site)), [summaries]);
  const staff = useMemo(() => {
    if (!users || !teams) return undefined;
    const people = sorted(users);
    const members = new Map(teams.map(({ id }): [string, User[]] => [id, []]));
    for (const person of people) for (const id of person.teamIds) members.get(id)?.push(person);
    return { people, teams: sorted(teams), membersOf: (id: string) => members.get(id) ?? [] };
  }, [users, teams]);
  return useMemo(() => staff && { ...staff, sites }, [staff, sites]);
}
