import { figure } from '@emberseal/domain/text/counting';
import { memo, type ReactElement } from 'react';

import { usePortfolioSearch } from '../../application/portfolio/search';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Loading } from '../../components/Loading';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { FoundIssue, FoundItem, FoundSite } from './FoundRows';

/** Few enough that a common word in the items does not bury the issues beneath them. */
const MOST_SHOWN = 50;

function section<Found>(title: string, found: readonly Found[], row: (one: Found) => ReactElement) {
  if (found.length === 0) return [];
  const count =
    found.length > MOST_SHOWN ? `First ${MOST_SHOWN} of ${figure(found.length)}` : found.length;
  const heading = (
    <SectionHeading
      title={title}
      trailing={
        <Text variant="small" tone="muted">
          {count}
        </Text>
      }
    />
  );
  return [
    { key: title, type: 'heading', element: heading },
    ...found
      .slice(0, MOST_SHOWN)
      .map((one, index) => ({ key: `${title}/${index}`, type: title, element: row(one) })),
  ];
}

export const SearchResults = memo(function SearchResults({ query }: Readonly<{ query: string }>) {
  const found = usePortfolioSearch(query);
  if (!found) return <Loading label="Searching" />;
  return (
    <List
      data={[
        ...section('Sites', found.sites, (site) => <FoundSite site={site} />),
        ...section('Items', found.items, (item) => <FoundItem item={item} />),
        ...section('Issues', found.issues, (issue) => <FoundIssue issue={issue} />),
      ]}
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
