import { inBatches } from '../lists/inBatches';
import { sortedBy } from '../lists/sortedBy';
import type { Steps } from '../lists/steps';
import { fold, namesIn, searcher } from './matching';
import { ROWS_A_STEP } from './textsByItem';

type SiteLike = Readonly<{ name: string; reference: string }>;
type ItemLike = Readonly<{ id: string; number: string; labelCode: string | null }>;

interface Sources<Site, Item, Issue> {
  sites: readonly Site[];
  items: readonly Item[];
  /** What an item's records say. It is already folded, and so is each issue's `text`. */
  answersOf: (item: Item) => string | undefined;
  issues: readonly Issue[];
}

const nameOf = ({ number, labelCode }: ItemLike) =>
  labelCode ? `${number}\n${labelCode}` : number;

/** Nobody reads through a longer list, so no keystroke is spent on sorting one. */
const MOST_SORTED = 100;

function byNumber<Item extends ItemLike>(items: readonly Item[]): readonly Item[] {
  return items.length > MOST_SORTED ? items : sortedBy(items, ({ number }) => number);
}

type Find<Row> = (query: string) => readonly Row[];

function* foundBy<Row>(parts: readonly Find<Row>[], query: string): Steps<readonly Row[]> {
  const found: (readonly Row[])[] = [];
  for (const find of parts) {
    found.push(find(query));
    yield;
  }
  return Array<Row>().concat(...found);
}

/** One search over all that a person reaches. A typed number finds its own item first. */
export function* portfolioSearch<
  Site extends SiteLike,
  Item extends ItemLike,
  Issue extends { text: string },
>({ sites, items, answersOf, issues }: Sources<Site, Item, Issue>) {
  const findSites = searcher(sites, ({ name, reference }) => fold(`${name}\n${reference}`));
  const byName: Find<Item>[] = [];
  const byAnything: Find<Item>[] = [];
  for (const some of inBatches(items, ROWS_A_STEP)) {
    const names = namesIn(some.map(nameOf));
    byName.push(searcher(some, () => '', names));
    byAnything.push(searcher(some, (item) => answersOf(item) ?? '', names));
    yield;
  }
  const byText = inBatches(issues, ROWS_A_STEP).map((some) => searcher(some, ({ text }) => text));

  function* findItems(query: string): Steps<readonly Item[]> {
    const found = yield* foundBy(byAnything, query);
    if (found.length > MOST_SORTED && !/\d/.test(query)) return found;
    const named = byNumber(yield* foundBy(byName, query));
    const { length } = query.trim();
    const exact = named.filter(({ number }) => number.length === length);
    const ranked = new Set<Item>();
    for (const some of inBatches(exact.concat(named, byNumber(found)), ROWS_A_STEP)) {
      for (const item of some) ranked.add(item);
      yield;
    }
    return [...ranked];
  }

  return function* search(query: string) {
    return {
      sites: findSites(query),
      items: yield* findItems(query),
      issues: yield* foundBy(byText, query),
    };
  };
}
