import { dateText } from '@emberseal/domain/calendar/dates';
import { failOwedAnIssue } from '@emberseal/domain/inspections/results/fails';
import { RESULT_NAMES } from '@emberseal/domain/inspections/wording';
import type { Item } from '@emberseal/domain/items/model';
import { statusOf } from '@emberseal/domain/items/status';
import { dotted } from '@emberseal/domain/text/dotted';

import { useStop } from '../../../application/inspections/stop';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { StatusBadge } from '../../../components/items/StatusBadge';
import { digestLine } from '../../../components/items/digestLine';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { Trailed } from '../../../components/Trailed';
import { NoteButton } from './NoteButton';
import { OpenIssue } from './OpenIssue';
import { ResultSoFar } from './ResultSoFar';
import { StopPictures } from './StopPictures';
import type { StopProps } from './useChecklist';

function originText({ current, createdAt }: Item, isChecked: boolean): string {
  if (!current) return `Found ${dateText(createdAt)}`;
  if (current.state === 'imported') return `Imported ${dateText(createdAt)}`;
  return isChecked ? `Checked ${dateText(current.at)}` : `Installed ${dateText(createdAt)}`;
}

export function StopCard({
  checklist,
  stop,
  onShowPlan,
}: StopProps & Readonly<{ onShowPlan: () => void }>) {
  const { siteId, inspection, working } = checklist;
  const { item, result, standing, lastResult, check } = useStop(siteId, inspection, stop);
  const openFail = standing?.verdict !== 'fail' && failOwedAnIssue(item);
  return (
    <Card gap="small">
      <Row>
        <Trailed by={<StatusBadge status={statusOf(item)} deleted={item.deleted} />}>
          <Text variant="title" heading={2}>
            {item.number}
          </Text>
          <Text variant="small" tone="muted">
            {item.current ? digestLine(item.current) : 'Pinned defect'}
          </Text>
        </Trailed>
      </Row>
      <StopPictures siteId={siteId} item={item} lastResult={lastResult} onShowPlan={onShowPlan} />
      <Row>
        <Text grow variant="small" tone="muted">
          {dotted(
            originText(item, check !== null),
            lastResult
              ? `${RESULT_NAMES[lastResult.verdict]} ${dateText(lastResult.at)}`
              : 'First inspection',
          )}
        </Text>
        {working && (
          <NoteButton key={stop.itemId} checklist={checklist} stop={stop} result={result} />
        )}
      </Row>
      {openFail && (
        <Banner tone="bad" message={`Failed ${dateText(openFail.at)}, and not put right yet`} />
      )}
      {item.openIssueIds.map((issueId) => (
        <OpenIssue
          key={issueId}
          checklist={checklist}
          stop={stop}
          issueId={issueId}
          others={item.openIssueIds.length - 1}
        />
      ))}
      {result && <ResultSoFar checklist={checklist} stop={stop} />}
    </Card>
  );
}
