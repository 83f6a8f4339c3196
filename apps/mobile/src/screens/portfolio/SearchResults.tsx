import { figure } from '@emberseal/domain/text/counting';
import { memo, useState, type ReactElement } from 'react';

import { usePortfolioSearch } from '../../application/portfolio/search';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Loading } from '../../components/Loading';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { FoundIssue, FoundItem, FoundSite } from './FoundRows';

/** Few enough that a word common among items does not bury the issues beneath them. */
const SHOWN_AT_FIRST = 8;
const SHOWN_AT_EACH_ASK = 100;

function useSections() {
  const [limits, setLimits] = useState<Partial<Record<string, number>>>({});
  return function section<Found>(
    title: string,
    found: readonly Found[],
    row: (one: Found) => ReactElement,
  ) {
    if (found.length === 0) return [];
    const limit = limits[title] ?? SHOWN_AT_FIRST;
    const count = (
      <Text variant="small" tone="muted">
        {figure(found.length)}
      </Text>
    );
    const more = (
      <Button
        variant="text"
        label={`Show more ${title.toLowerCase()}`}
        onPress={() => setLimits({ ...limits, [title]: limit + SHOWN_AT_EACH_ASK })}
      />
    );
    return [
      { key: title, type: 'heading', element: <SectionHeading title={title} trailing={count} /> },
      ...found
        .slice(0, limit)
        .map((one, index) => ({ key: `${title}/${index}`, type: title, element: row(one) })),
      ...(found.length > limit ? [{ key: `${title}/more`, type: 'more', element: more }] : []),
    ];
  };
}

export const SearchResults = memo(function SearchResults({ query }: Readonly<{ query: string }>) {
  const found = usePortfolioSearch(query);
  const section = useSections();
  if (!found) return <Loading label="Searching" />;
  return (
    <List
      data={[
        ...section('Sites', found.sites, (site) => <FoundSite site={site} />),
        ...section('Items', found.items, (item) => <FoundItem item={item} />),
        ...section('Issues', found.issues, (issue) => <FoundIssue issue={issue} />),
      ]}
      criteria={query}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => item.element}
      empty={
        <EmptyState
          icon="magnify"
          tone="neutral"
          title="Nothing found"
          message="Try a site’s name or reference, an item’s number, or a word from a record or issue."
        />
      }
    />
  );
});
