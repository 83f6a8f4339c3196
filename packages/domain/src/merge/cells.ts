import { dequal } from 'dequal';

import type { Cell, Edit, Stamp, Stamped } from './model';

export type Fields = Record<string, unknown>;

interface Member {
  id: string;
}

export const isMember = (value: unknown): value is Member =>
  typeof value === 'object' && value !== null && 'id' in value;

const membersOf = (value: unknown) => (Array.isArray(value) ? value.filter(isMember) : []);

export const cellKey = ({ field, member }: Cell) => (member ? `${field}/${member}` : field);

/** Null where the cell is empty. An empty list is no answer; 0 and false are answers. */
export function readCell(values: Fields, { field, member }: Cell): unknown {
  const value = Object.hasOwn(values, field) ? (values[field] ?? null) : null;
  if (member) return membersOf(value).find(({ id }) => id === member) ?? null;
  return Array.isArray(value) && value.length === 0 ? null : value;
}

function withMember(set: unknown, id: string, value: unknown): unknown[] | null {
  const members: unknown[] = membersOf(set);
  const place = membersOf(set).findIndex((member) => member.id === id);
  members[place < 0 ? members.length : place] = value;
  const left = members.filter((member) => member !== null);
  return left.length ? left : null;
}

/** The values with each cell set, or cleared by null. The caller checks the result's shape. */
export function withCells<V extends Fields>(
  values: V,
  cells: readonly (Cell & { to: unknown })[],
): V {
  const next: Fields = { ...values };
  for (const { field, member, to } of cells) {
    const value = member ? withMember(next[field], member, to) : to;
    if (value === null) delete next[field];
    else next[field] = value;
  }
  return next as V;
}

/** The values as they would be if every edit won. */
export function withEdits<V extends Fields>(values: V, edits: readonly Edit[]): V {
  return withCells(
    values,
    edits.map((edit) => ({ ...edit, to: edit.value })),
  );
}

export function stampsByCell({ stamps }: Pick<Stamped<unknown>, 'stamps'>): Map<string, Stamp> {
  return new Map(stamps.flatMap(({ cells, ...stamp }) => cells.map((key) => [key, stamp])));
}

/** The edits that turn what was showing into `values`. Lists of things with ids go by member. */
export function editsBetween<V extends Fields>(showing: Stamped<Partial<V>>, values: V): Edit[] {
  const stamps = stampsByCell(showing);
  return Object.keys({ ...showing.values, ...values })
    .flatMap((field): Cell[] => {
      const members = [...membersOf(showing.values[field]), ...membersOf(values[field])];
      const ids = [...new Set(members.map(({ id }) => id))];
      return ids.length ? ids.map((member) => ({ field, member })) : [{ field }];
    })
    .filter((cell) => !dequal(readCell(showing.values, cell), readCell(values, cell)))
    .map((cell) => ({
      ...cell,
      value: readCell(values, cell),
      seen: stamps.get(cellKey(cell))?.id ?? null,
    }));
}

/** What a thing shows before its first edit. */
export const BLANK: Stamped<Record<string, never>> = { values: {}, stamps: [] };
