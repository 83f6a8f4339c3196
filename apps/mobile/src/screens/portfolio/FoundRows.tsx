import type { IndexEntry } from '@emberseal/domain/indexes/registry';
import type { Site } from '@emberseal/domain/sites/model';
import { dotted } from '@emberseal/domain/text/dotted';

import { useSiteSummary } from '../../application/rows';
import { Badge } from '../../components/Badge';
import { IconDisc } from '../../components/IconDisc';
import { IssueRow } from '../../components/issues/IssueRow';
import { StatusBadge } from '../../components/items/StatusBadge';
import { ListRow } from '../../components/ListRow';
import { useGo } from '../../navigation/useGo';

export function FoundSite({ site }: Readonly<{ site: Site }>) {
  const go = useGo();
  return (
    <ListRow
      leading={<IconDisc icon="domain" />}
      title={site.name}
      subtitle={site.reference}
      trailing={site.archived && <Badge icon="archive-outline" label="Archived" />}
      onPress={() => go.to('Site', { siteId: site.id })}
    />
  );
}

export function FoundItem({ item }: Readonly<{ item: IndexEntry<'items'> }>) {
  const go = useGo();
  const site = useSiteSummary(item.siteId)?.site;
  return (
    <ListRow
      leading={<IconDisc icon="map-marker-outline" />}
      title={item.number}
      subtitle={dotted(site?.name, item.location)}
      trailing={<StatusBadge status={item.status} />}
      onPress={() => go.to('Record', { siteId: item.siteId, itemId: item.id })}
    />
  );
}

export function FoundIssue({ issue }: Readonly<{ issue: IndexEntry<'issues'> }>) {
  const go = useGo();
  const site = useSiteSummary(issue.siteId)?.site;
  return (
    <IssueRow
      issue={issue}
      siteName={site?.name}
      onPress={() => go.to('Issue', { siteId: issue.siteId, issueId: issue.id })}
    />
  );
}
