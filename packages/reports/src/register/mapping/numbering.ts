import { plainCode } from '@emberseal/domain/items/labels';
import type { Item } from '@emberseal/domain/items/model';
import { groupBy } from '@emberseal/domain/lists/groupBy';
import { byId } from '@emberseal/domain/lists/keyBy';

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
  inFile: ReadonlySet<string>;
}

/** Rows that share a number find themselves among the items that have it, or take a suffix. */
function settle(rows: Rows, namesakes: readonly [Numbered, ...Numbered[]], numbers: Numbers): void {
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
  const free = namesakes.map(nextFree).reverse();

  for (const alike of groupBy(namesakes, ({ index }) => rows.placeKey(index)).values()) {
    alike.forEach((row, repeat) => (row.repeat = repeat));
  }
  const unclaimedById = byId(unclaimed);
  for (const row of unclaimedById.size ? namesakes : []) {
    row.present = unclaimedById.get(rows.itemId(row));
    if (row.present) unclaimed.delete(row.present);
  }
  for (const row of namesakes) {
    row.present ??= [...unclaimed].find((item) => isAt(rows, row, item));
    if (row.present) unclaimed.delete(row.present);
    const number = row.present?.number ?? suffixed(row.number, free.pop() ?? 1);
    if (!row.present && number !== row.number) row.rival = row === first ? 'site' : first.index;
    row.number = number;
  }
}

/** Gives each row its own number, or that with the first free suffix, as the server would. */
export function numberRows(rows: Rows, indexes: readonly number[]): Numbered[] {
  const numbered = indexes.map((index) => asWritten(rows, index));
  const [inFile, repeated] = [new Set<string>(), new Set<string>()];
  for (const { identity } of numbered) (inFile.has(identity) ? repeated : inFile).add(identity);
  const onSite = new Map(rows.destination.items.map((item) => [plainCode(item.number), item]));
  const shared = numbered.filter(({ identity }) => repeated.has(identity) || onSite.has(identity));
  groupBy(shared, ({ identity }) => identity).forEach((namesakes, identity) => {
    const [only, second] = namesakes;
    const item = onSite.get(identity);
    // The usual second import needs no hashing.
    if (item && !second && isAt(rows, only, item)) only.present = item;
    else if (item || second) settle(rows, namesakes, { onSite, inFile });
  });
  return numbered;
}
