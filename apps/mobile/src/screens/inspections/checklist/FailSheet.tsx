import { dotted } from '@emberseal/domain/text/dotted';
import { useState } from 'react';

import { dateText } from '@emberseal/domain/calendar/dates';
import { isFoundIn } from '@emberseal/domain/issues/progress';

import { useStop } from '../../../application/inspections/stop';
import { useRow } from '../../../application/rows';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { IssueBadges } from '../../../components/issues/IssueBadges';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useGo } from '../../../navigation/useGo';
import { EditIssueSheet } from '../../issues/EditIssueSheet';
import type { OpenIssueProps } from './OpenIssue';
import type { StopProps } from './useChecklist';

/** The fail is already saved. Closing this stays on the item, for a note or another result. */
export function FailSheet({ checklist, stop }: StopProps) {
  const { siteId, inspection, give } = checklist;
  const go = useGo();
  const { item, undoable } = useStop(siteId, inspection, stop);
  const { openIssueIds } = item;
  const close = () => checklist.offerIssueFor(undefined);

  function carryOn() {
    close();
    checklist.moveOn(item.id);
  }

  function raise() {
    carryOn();
    go.to('NewIssue', { siteId, itemId: item.id, inspectionId: inspection.id });
  }

  return (
    <Sheet
      title={`${item.number} failed`}
      subtitle={
        openIssueIds.length > 0
          ? 'Is it a defect that is already logged?'
          : 'An issue gets it assigned and repaired.'
      }
      onClose={close}
    >
      {openIssueIds.map((issueId) => (
        <KnownIssue
          key={issueId}
          checklist={checklist}
          stop={stop}
          issueId={issueId}
          others={openIssueIds.length - 1}
        />
      ))}
      <Button
        icon="plus"
        variant={openIssueIds.length > 0 ? 'outlined' : 'filled'}
        label={openIssueIds.length > 0 ? 'Raise another issue' : 'Raise an issue'}
        onPress={raise}
      />
      <ButtonRow>
        {undoable?.verdict === 'fail' && (
          <Button variant="text" label="Undo fail" onPress={() => give.undo(stop, 'fail')} />
        )}
        <Button variant="text" label="Next item" onPress={carryOn} />
      </ButtonRow>
    </Sheet>
  );
}

function KnownIssue({ checklist, stop, issueId, others }: OpenIssueProps) {
  const { siteId, inspection, commands, give } = checklist;
  const issue = useRow(siteId, 'issues', issueId);
  const [editing, setEditing] = useState(false);
  if (!issue) return null;
  const noted = isFoundIn(issue, inspection.id);

  const edit = async () => {
    if (!noted) await commands.fail(stop, issue);
    setEditing(true);
  };

  return (
    <Card title={issue.values.title} gap="small">
      <IssueBadges issue={{ ...issue, ...issue.values }} />
      <Text variant="small" tone="muted">
        {dotted(`Raised ${dateText(issue.createdAt)}`, noted && 'noted in this inspection')}
      </Text>
      <ButtonRow>
        {!noted && (
          <Button label="Still present" onPress={() => give.stillPresent(stop, issue, others)} />
        )}
        <Button variant="outlined" label="Edit issue" onPress={edit} />
      </ButtonRow>
      {editing && (
        <EditIssueSheet siteId={siteId} issue={issue} onClose={() => setEditing(false)} />
      )}
    </Card>
  );
}
