import { sortedBy } from '../lists/sortedBy';
import { fold, foldEach, searcher } from './matching';

type SiteLike = Readonly<{ name: string; reference: string }>;
type ItemLike = Readonly<{ id: string; number: string; labelCode: string | null }>;

interface Sources<Site, Item, Issue> {
  sites: readonly Site[];
  items: readonly Item[];
  /** `text` is already folded, here and in `issues`. */
  records: readonly Readonly<{ itemId: string; text: string }>[];
  issues: readonly Issue[];
}

/** The folded text of all of each item's records, past ones included. */
function recordTextByItem(records: Sources<never, never, never>['records']): Map<string, string> {
  const texts = new Map<string, string>();
  records.forEach(({ itemId, text }) => {
    const earlier = texts.get(itemId);
    texts.set(itemId, earlier === undefined ? text : `${earlier}\n${text}`);
  });
  return texts;
}

const nameOf = ({ number, labelCode }: ItemLike) =>
  labelCode ? `${number}\n${labelCode}` : number;

/** Nobody reads through a longer list, so no keystroke is spent on sorting one. */
const MOST_SORTED = 100;

function byNumber<Item extends ItemLike>(items: readonly Item[]): readonly Item[] {
  return items.length > MOST_SORTED ? items : sortedBy(items, ({ number }) => number);
}

/** One search over all that a person reaches. A typed number finds its own item first. */
export function portfolioSearch<
  Site extends SiteLike,
  Item extends ItemLike,
  Issue extends { text: string },
>({ sites, items, records, issues }: Sources<Site, Item, Issue>) {
  const answers = recordTextByItem(records);
  const findSites = searcher(sites, ({ name, reference }) => fold(`${name}\n${reference}`));
  const names = foldEach(items.map(nameOf));
  const findNamed = searcher(items, (_, place) => names[place] ?? '');
  const findAny = searcher(items, ({ id }, place) => `${names[place]}\n${answers.get(id) ?? ''}`);
  const findIssues = searcher(issues, ({ text }) => text);

  function findItems(query: string): readonly Item[] {
    const found = findAny(query);
    if (found.length > MOST_SORTED && !/\d/.test(query)) return found;
    const named = byNumber(findNamed(query));
    const { length } = query.trim();
    const exact = named.filter(({ number }) => number.length === length);
    return [...new Set([...exact, ...named, ...byNumber(found)])];
  }

  return (query: string) => ({
    sites: findSites(query),
    items: findItems(query),
    issues: findIssues(query),
  });
}
