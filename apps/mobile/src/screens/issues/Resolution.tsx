import { dateTimeText } from '@emberseal/domain/calendar/dates';
import type { Issue } from '@emberseal/domain/issues/model';
import { isStanding } from '@emberseal/domain/items/status';

import { useCommands } from '../../application/commands';
import { useRow } from '../../application/rows';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { AttachmentsField } from '../../components/media/AttachmentsField';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useGo } from '../../navigation/useGo';
import { EvidenceSheet } from './EvidenceSheet';
import { useIssueSheet } from './issueSheets';

type Props = Readonly<{ siteId: string; issue: Issue; workable: boolean }>;

export function Resolution({ siteId, issue, workable }: Props) {
  const go = useGo();
  const { run } = useCommands();
  const item = useRow(siteId, 'items', issue.itemId);
  const [adding, setAdding] = useIssueSheet(issue.id, 'evidence');
  if (!workable && issue.evidence.length === 0) return null;

  async function recordRepair(itemId: string) {
    if (issue.status === 'open') await run('issue.start', siteId, { issueId: issue.id });
    go.to('Record', { siteId, itemId, followUp: 'work', issueId: issue.id });
  }

  return (
    <Card title="Resolution">
      {issue.evidence.length === 0 && (
        <Text variant="small" tone="muted">
          Closing needs a note or a photo that shows what was done.
        </Text>
      )}
      {issue.evidence.map(({ id, note, photos, by, at }) => (
        <Stack key={id} gap="tiny">
          {note ? <Text selectable>{note}</Text> : null}
          {photos.length > 0 && (
            <AttachmentsField scope={siteId} kind="photo" label="Evidence" value={photos} />
          )}
          <Text variant="small" tone="muted">
            {by.name} · {dateTimeText(at)}
          </Text>
        </Stack>
      ))}
      {workable && (
        <ButtonRow>
          {item && isStanding(item) && (
            <Button
              variant="outlined"
              label="Record repair"
              onPress={() => recordRepair(item.id)}
            />
          )}
          <Button variant="outlined" label="Add evidence" onPress={() => setAdding('evidence')} />
        </ButtonRow>
      )}
      {adding && (
        <EvidenceSheet
          purpose="evidence"
          siteId={siteId}
          issue={issue}
          onClose={() => setAdding(undefined)}
        />
      )}
    </Card>
  );
}
