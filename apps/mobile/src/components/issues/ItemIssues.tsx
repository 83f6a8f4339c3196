import { dateText } from '@emberseal/domain/calendar/dates';
import { failOwedAnIssue } from '@emberseal/domain/inspections/results/fails';
import type { Item } from '@emberseal/domain/items/model';
import { isStanding } from '@emberseal/domain/items/status';

import { useCan } from '../../application/commands';
import { useRow } from '../../application/rows';
import { useGo } from '../../navigation/useGo';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { IssueBadges } from './IssueBadges';

type Props = Readonly<{ siteId: string; item: Item }>;

/** What makes an item defective, and the way to report more. Closed issues are in its history. */
export function ItemIssues({ siteId, item }: Props) {
  const go = useGo();
  const canRaise = useCan('issue.raise', siteId) && isStanding(item);
  const fail = failOwedAnIssue(item);
  return (
    <>
      {fail && (
        <Banner
          tone="bad"
          title={`Failed ${dateText(fail.at)}`}
          message="It stays defective until its issue is closed, a repair is approved or it passes."
        />
      )}
      {item.openIssueIds.length > 0 && (
        <Card rows title="Open issues">
          {item.openIssueIds.map((issueId) => (
            <OpenIssue key={issueId} siteId={siteId} issueId={issueId} />
          ))}
        </Card>
      )}
      {canRaise && (
        <Button
          variant="outlined"
          icon="alert-circle-outline"
          label="Raise an issue"
          onPress={() =>
            go.to('NewIssue', { siteId, itemId: item.id, inspectionId: fail?.inspectionId })
          }
        />
      )}
    </>
  );
}

function OpenIssue({ siteId, issueId }: Readonly<{ siteId: string; issueId: string }>) {
  const go = useGo();
  const issue = useRow(siteId, 'issues', issueId);
  if (!issue) return null;
  return (
    <ListRow title={issue.values.title} onPress={() => go.to('Issue', { siteId, issueId })}>
      <IssueBadges issue={{ ...issue, ...issue.values }} />
    </ListRow>
  );
}
