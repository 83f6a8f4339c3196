import { useState } from 'react';

import { dateText } from '@emberseal/domain/calendar/dates';
import type { Issue } from '@emberseal/domain/issues/model';
import { counted } from '@emberseal/domain/text/counting';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { KeyValue } from '../../components/KeyValue';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { AssignSheet } from './AssignSheet';

type Props = Readonly<{ siteId: string; issue: Issue; canAssign: boolean }>;

export function IssueFacts({ siteId, issue, canAssign }: Props) {
  const [assigning, setAssigning] = useState(false);
  const { assignee, dueDate, remedy } = issue.values;
  const name = assignee?.name ?? 'Unassigned';
  return (
    <Card gap="small">
      {canAssign ? (
        <Row wrap justify="space-between">
          <Text variant="small" tone="muted">
            Assignee
          </Text>
          <Chip
            icon="account-outline"
            label={name}
            aria-label={`Assignee: ${name}`}
            onPress={() => setAssigning(true)}
          />
        </Row>
      ) : (
        <KeyValue label="Assignee" value={name} />
      )}
      {remedy ? <KeyValue label="Remedy" value={remedy} /> : null}
      <KeyValue label="Due" value={dueDate ? dateText(dueDate) : 'No date'} />
      <KeyValue label="Raised" value={`${dateText(issue.createdAt)} by ${issue.createdBy.name}`} />
      {issue.foundAgainIn.length > 0 && (
        <KeyValue
          label="Found again"
          value={`In ${counted(issue.foundAgainIn.length, 'inspection')}`}
        />
      )}
      {assigning && (
        <AssignSheet
          issues={[{ siteId, id: issue.id }]}
          assigneeId={assignee?.id}
          onClose={() => setAssigning(false)}
        />
      )}
    </Card>
  );
}
