import type { Collection, Row } from '@emberseal/domain/commands/collections';
import type { IndexName } from '@emberseal/domain/indexes/registry';
import type { Item } from '@emberseal/domain/items/model';
import { groupBy } from '@emberseal/domain/lists/groupBy';
import type { IdMap } from '@emberseal/domain/lists/IdMap';
import { oncePer } from '@emberseal/domain/lists/oncePer';
import type { Steps } from '@emberseal/domain/lists/steps';
import { shownOn } from '@emberseal/domain/plans/planItems';
import type { Cursor } from '@emberseal/domain/sync/wire';

import type { Disk } from './Disk';
import { idMap } from './idMap';
import type { Tallies } from './projections';
import { eachInSlices } from './slices';

/** In characters. A page takes new rows until it is this long. */
export const PAGE_SIZE = 64_000;

/** A tombstone keeps its slot, so that an older version of its row cannot come back. */
export type Slot = [id: string, seq: number, row: Row | null];

export interface Page {
  slots: Slot[];
  size: number;
}

/** What is known of a table without reading its pages. */
export interface Contents {
  pages: number;
  cursor: Cursor;
  tallies: Tallies;
  /** For each index, the pages that have entries in it. */
  indexed: Partial<Record<IndexName, number[]>>;
}

export const NO_CONTENTS: Contents = {
  pages: 0,
  cursor: { seq: 0, id: null },
  tallies: {},
  indexed: {},
};

/** Beside each page's rows lie its ids and its entries in each index, written with it. */
export type Part = 'rows' | 'ids' | `index-${IndexName}`;

export const scopePrefix = (scope: string) => `scope/${scope}/`;

export function pageKey(scope: string, collection: Collection, part: Part, page: number): string {
  return `${scopePrefix(scope)}${collection}/${part}/${page}`;
}

export type Wanted = (id: string) => boolean;

export const idsIn = (slots: readonly Slot[]) => slots.map((slot) => slot[0]);

export function rowsIn(slots: readonly Slot[], wanted?: Wanted): Row[] {
  const rows: Row[] = [];
  for (const slot of slots) if (slot[2] && (!wanted || wanted(slot[0]))) rows.push(slot[2]);
  return rows;
}

/** For a page of items. */
export const itemsByPlan = oncePer(({ slots }: Page) => groupBy(rowsIn(slots) as Item[], shownOn));

const PAGES_A_STEP = 20;

/** `ids` has a list for each page. */
export function* pagesHolding(ids: readonly string[][], wanted: Wanted): Steps<number[]> {
  const numbers: number[] = [];
  for (const [number, onPage] of ids.entries()) {
    if (onPage.some((id) => wanted(id))) numbers.push(number);
    if ((number + 1) % PAGES_A_STEP === 0) yield;
  }
  return numbers;
}

/** The page that each id is on. */
export async function directoryOf(ids: readonly string[][]): Promise<IdMap<number>> {
  const directory = idMap<number>();
  await eachInSlices(ids.entries(), ([number, onPage]) => {
    for (const id of onPage) directory.set(id, number);
  });
  return directory;
}

export interface Parsed<T> {
  value: T;
  size: number;
}

function parse<T>(text: string | null, finish?: (value: T) => void): Parsed<T> | null {
  try {
    const value: T = JSON.parse(text ?? '');
    if (!text || !value || typeof value !== 'object') return null;
    finish?.(value);
    return { value, size: text.length };
  } catch {
    return null;
  }
}

/** Null for each value that is missing or damaged. One bad value does not hide the others. */
export async function readParts<T>(disk: Disk, keys: string[], finish?: (value: T) => void) {
  const alone = (key: string) => disk.read([key]).catch(() => [null]);
  const texts = await disk
    .readWithOthers(keys)
    .catch(async () => (await Promise.all(keys.map(alone))).flat());
  const parts: (Parsed<T> | null)[] = [];
  await eachInSlices(texts, (text) => parts.push(parse(text, finish)));
  return parts;
}
