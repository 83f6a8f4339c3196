import { fold, searcher } from './matching';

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
export function recordTextByItem(
  records: Sources<never, never, never>['records'],
): Map<string, string> {
  const texts = new Map<string, string>();
  for (const { itemId, text } of records) {
    const earlier = texts.get(itemId);
    texts.set(itemId, earlier === undefined ? text : `${earlier}\n${text}`);
  }
  return texts;
}

/** One search over everything that a person reaches. Items named by the query come first. */
export function portfolioSearch<
  Site extends SiteLike,
  Item extends ItemLike,
  Issue extends { text: string },
>({ sites, items, records, issues }: Sources<Site, Item, Issue>) {
  const answers = recordTextByItem(records);
  const itemTexts = items.map((item) => {
    const name = fold(item.labelCode ? `${item.number}\n${item.labelCode}` : item.number);
    return { item, name, text: `${name}\n${answers.get(item.id) ?? ''}` };
  });
  const findSites = searcher(sites, ({ name, reference }) => fold(`${name}\n${reference}`));
  const findItems = searcher(itemTexts, ({ text }) => text);
  const findIssues = searcher(issues, ({ text }) => text);

  return (query: string) => {
    const typed = fold(query).trim();
    const named: Item[] = [];
    const mentioned: Item[] = [];
    for (const { item, name } of findItems(query))
      (name.includes(typed) ? named : mentioned).push(item);
    return { sites: findSites(query), items: named.concat(mentioned), issues: findIssues(query) };
  };
}
