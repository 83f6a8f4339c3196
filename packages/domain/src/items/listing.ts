import dayjs from 'dayjs';

import { sortingBy } from '../lists/sortedBy';
import { atOnce, filtering, visiting, type Steps } from '../lists/steps';
import { naturalKey } from '../text/naturalKey';
import type { Item } from './model';
import { needsPin, STATUSES, statusOf } from './status';

export interface ItemFilters {
  building?: string;
  level?: string;
  form?: string;
  stage?: string;
  status?: string;
  person?: string;
  /** Calendar days, both included, on which the current record was last changed. */
  from?: string;
  until?: string;
  deleted?: boolean;
  unpinned?: boolean;
}

export const FACETS = ['status', 'building', 'level', 'form', 'stage', 'person'] as const;
export type Facet = (typeof FACETS)[number];

/** How to read each facet of an item: the value to filter by, and its name. */
export type Facets = Record<Facet, (item: Item) => [value?: string | null, label?: string]>;

const changedAt = (item: Item) => item.current?.at ?? item.createdAt;

export function filteringItems(items: readonly Item[], filters: ItemFilters, facets: Facets) {
  const chosen = FACETS.filter((facet) => filters[facet] !== undefined);
  const earliest = filters.from ? dayjs(filters.from).valueOf() : 0;
  const latest = filters.until ? dayjs(filters.until).endOf('day').valueOf() : Infinity;
  return filtering(
    items,
    (item) =>
      (filters.deleted ? item.deletedIds : !item.deleted) &&
      (!filters.unpinned || needsPin(item)) &&
      changedAt(item) >= earliest &&
      changedAt(item) <= latest &&
      chosen.every((facet) => facets[facet](item)[0] === filters[facet]),
  );
}

type ReadFacet<Row> = (row: Row) => ReturnType<Facets[Facet]>;

/** The values of a facet that some row has, in the order of their names. */
export function* findingOptions<Row>(
  rows: readonly Row[],
  read: ReadFacet<Row>,
): Steps<{ value: string; label: string }[]> {
  const labels = new Map<string, string>();
  yield* visiting(rows, (row) => {
    const [value, label] = read(row);
    if (value) labels.set(value, label ?? value);
  });
  const options = [...labels].map(([value, label]) => ({ value, label }));
  return yield* sortingBy(options, ({ label }) => naturalKey(label));
}

export const optionsAmong = <Row>(rows: readonly Row[], read: ReadFacet<Row>) =>
  atOnce(findingOptions(rows, read));

const ORDERS = {
  newest: (item: Item) => -changedAt(item),
  oldest: changedAt,
  number: (item: Item) => naturalKey(item.number),
  location: (item: Item) => naturalKey(`${item.level}\n${item.current?.location ?? ''}`),
  status: (item: Item) => STATUSES.indexOf(statusOf(item)),
};
export type Order = keyof typeof ORDERS;

export const sortingItems = (items: readonly Item[], order: Order) =>
  sortingBy(items, ORDERS[order]);

export const sortItems = (items: readonly Item[], order: Order) =>
  atOnce(sortingItems(items, order));
