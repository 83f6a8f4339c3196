import { plainCode } from '@emberseal/domain/items/labels';
import type { Item } from '@emberseal/domain/items/model';
import { Codebook } from '@emberseal/domain/lists/Codebook';
import { byId } from '@emberseal/domain/lists/keyBy';
import { mapping, visiting, type Steps } from '@emberseal/domain/lists/steps';

import { levelKey } from './levels';
import type { Identified, Rows } from './Rows';

export interface Numbered extends Identified {
  number: string;
  /** The item that an earlier import, or someone on site, has already made of it. */
  present?: Item;
  /** Why it takes a suffix: the index of an earlier row, or an item elsewhere on the site. */
  rival?: number | 'site';
}

/** The same number in another building or on another level is another seal. */
function isAt(rows: Rows, { index }: Numbered, item: Item): boolean {
  const [buildingId, level] = [rows.building(index)?.buildingId, rows.text('level', index)];
  return (
    (!buildingId || !item.buildingId || buildingId === item.buildingId) &&
    (!level || !item.level || level === item.level || levelKey(level) === levelKey(item.level))
  );
}

function asWritten(rows: Rows, index: number): Numbered {
  const number = rows.text('number', index);
  if (number) return { index, number, identity: plainCode(number), repeat: 0 };
  const made = `IMP-${rows.fingerprint(index).slice(0, 10).toUpperCase()}`;
  return { index, number: made, identity: made, repeat: 0 };
}

interface Numbers {
  onSite: ReadonlyMap<string, Item>;
  inFile: Codebook;
}

/** Rows that share a number find themselves among the items that have it, or take a suffix. */
function* settle(
  rows: Rows,
  namesakes: readonly [Numbered, ...Numbered[]],
  numbers: Numbers,
): Steps<void> {
  const [first] = namesakes;
  const suffixed = (number: string, count: number) => (count > 1 ? `${number}-${count}` : number);
  const unclaimed = new Set<Item>();
  let count = 0;
  function nextFree(): number {
    for (;;) {
      const code = suffixed(first.identity, ++count);
      if (count > 1 && numbers.inFile.has(code)) continue;
      const item = numbers.onSite.get(code);
      if (!item) return count;
      unclaimed.add(item);
    }
  }
  // An unreadable row may have left a gap among the suffixes, so look as far as all could reach.
  const free = (yield* mapping(namesakes, nextFree)).reverse();

  const seenAt = new Map<string, number>();
  yield* visiting(namesakes, (row) => {
    const place = rows.placeKey(row.index);
    row.repeat = seenAt.get(place) ?? 0;
    seenAt.set(place, row.repeat + 1);
  });
  const unclaimedById = byId(unclaimed);
  yield* visiting(unclaimedById.size ? namesakes : [], (row) => {
    row.present = unclaimedById.get(rows.itemId(row));
    if (row.present) unclaimed.delete(row.present);
  });
  yield* visiting(namesakes, (row) => {
    row.present ??= [...unclaimed].find((item) => isAt(rows, row, item));
    if (row.present) unclaimed.delete(row.present);
    const number = row.present?.number ?? suffixed(row.number, free.pop() ?? 1);
    if (!row.present && number !== row.number) row.rival = row === first ? 'site' : first.index;
    row.number = number;
  });
}

/** Gives each row its own number, or that with the first free suffix, as the server would. */
export function* numberRows(rows: Rows, indexes: readonly number[]): Steps<Numbered[]> {
  const onSite = new Map<string, Item>();
  yield* visiting(rows.destination.items, (item) => onSite.set(plainCode(item.number), item));

  const inFile = new Codebook();
  const firsts: Numbered[] = [];
  const shared = new Map<Numbered, [Numbered, ...Numbered[]]>();
  const numbered = yield* mapping(indexes, (index) => {
    const row = asWritten(rows, index);
    const first = (firsts[inFile.codeOf(row.identity)] ??= row);
    if (first !== row && !shared.get(first)?.push(row)) shared.set(first, [first, row]);
    return row;
  });
  yield* visiting([...onSite.keys()], (code) => {
    const first = inFile.has(code) && firsts[inFile.codeOf(code)];
    if (first && !shared.has(first)) shared.set(first, [first]);
  });

  for (const namesakes of shared.values()) {
    const [only, second] = namesakes;
    const item = onSite.get(only.identity);
    // The usual second import needs no hashing.
    if (item && !second && isAt(rows, only, item)) only.present = item;
    else yield* settle(rows, namesakes, { onSite, inFile });
    yield;
  }
  return numbered;
}
