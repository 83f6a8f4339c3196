import type { IssueEntry } from '@emberseal/domain/issues/log';

import { Checkbox } from '../../components/Checkbox';
import { EmptyState } from '../../components/EmptyState';
import { IssueRow } from '../../components/issues/IssueRow';
import { List } from '../../components/List';
import { Loading } from '../../components/Loading';
import type { LogView } from './useLogView';

type Props = Readonly<{
  view: LogView;
  openId?: string;
  onOpen: (issue: IssueEntry) => void;
  onClearFilters: () => void;
}>;

export function LogList({ view, openId, onOpen, onClearFilters }: Props) {
  const { all, found, sites, filters, canAssign } = view;
  const { ticked, toggle } = view.ticks;
  if (!found) return <Loading label="Loading issues" />;
  if (all?.length === 0) {
    return (
      <EmptyState
        icon="check-circle-outline"
        tone="good"
        title="No issues"
        message="Defects found on a record, a plan or an inspection are logged here."
      />
    );
  }

  function renderItem({ item: issue }: { item: IssueEntry }) {
    const tickable = ticked !== null && canAssign(issue);
    return (
      <IssueRow
        issue={issue}
        siteName={filters.siteId ? undefined : sites.get(issue.siteId)?.name}
        selected={issue.id === openId}
        onPress={() => (tickable ? toggle(issue.id) : onOpen(issue))}
        before={
          tickable && (
            <Checkbox
              bare
              label={`Select ${issue.title}`}
              checked={ticked.has(issue.id)}
              onChange={() => toggle(issue.id)}
            />
          )
        }
      />
    );
  }

  function showAll() {
    view.setQuery('');
    onClearFilters();
  }

  return (
    <List
      data={found}
      criteria={[view.query, filters]}
      renderItem={renderItem}
      keyExtractor={({ id }) => id}
      separator="line"
      empty={
        <EmptyState
          icon="magnify"
          tone="neutral"
          title="No issues match"
          message={
            view.query
              ? 'Search looks at titles, descriptions, sites, references and record answers.'
              : 'The filters hide every issue.'
          }
          action={{ label: 'Show all issues', onPress: showAll }}
        />
      }
    />
  );
}
