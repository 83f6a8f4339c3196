import { memo } from 'react';

import { dateText } from '@emberseal/domain/calendar/dates';
import { dotted } from '@emberseal/domain/text/dotted';

import { useCan } from '../../application/commands';
import { useRow, useSiteSummary } from '../../application/rows';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { IssueBadges } from '../../components/issues/IssueBadges';
import { AttachmentsField } from '../../components/media/AttachmentsField';
import { NotOnDevice } from '../../components/NotOnDevice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Unhurried } from '../../components/Unhurried';
import { EditIssueSheet } from './EditIssueSheet';
import { IssueButtons } from './IssueButtons';
import { IssueFacts } from './IssueFacts';
import { IssueLinks } from './IssueLinks';
import { useIssueSheet } from './issueSheets';
import { IssueTimeline } from './IssueTimeline';
import { Resolution } from './Resolution';
import { StillFailing } from './StillFailing';
import { WorkRecorded } from './WorkRecorded';

const PHOTO_SIDE = 168;

type Props = Readonly<{ siteId: string; issueId: string }>;

export const IssueDetail = memo(function IssueDetail(props: Props) {
  return (
    <Unhurried>
      <OpenedIssue {...props} />
    </Unhurried>
  );
});

function OpenedIssue({ siteId, issueId }: Props) {
  const issue = useRow(siteId, 'issues', issueId);
  const site = useSiteSummary(siteId)?.site;
  const canEdit = useCan('issue.edit', siteId);
  const canReopen = useCan('issue.reopen', siteId);
  const [editing, setEditing] = useIssueSheet(issueId, 'edit');
  if (!issue) return <NotOnDevice thing="Issue" loading={issue === undefined} />;

  const { title, description, photos } = issue.values;
  const workable = canEdit && issue.status !== 'closed';
  return (
    <Screen
      title="Issue"
      subtitle={dotted(site?.name, issue.itemNumber)}

      actions={
        workable && (
          <IconButton icon="pencil-outline" label="Edit issue" onPress={() => setEditing('edit')} />
        )
      }
      footer={(workable || canReopen) && <IssueButtons siteId={siteId} issue={issue} />}
    >
      <Text selectable variant="title" heading={2}>
        {title}
      </Text>
      <IssueBadges issue={{ ...issue, ...issue.values }} />
      {issue.closedAt !== null && (
        <Banner
          tone="good"
          message={`Closed ${dateText(issue.closedAt)} by ${issue.closedBy?.name}`}
        />
      )}
      {description ? <Text selectable>{description}</Text> : null}
      {photos && (
        <AttachmentsField
          scope={siteId}
          kind="photo"
          label="Issue photos"
          value={photos}
          size={PHOTO_SIDE}
        />
      )}
      <IssueFacts siteId={siteId} issue={issue} canAssign={workable} />
      <WorkRecorded siteId={siteId} issue={issue} />
      <StillFailing siteId={siteId} issue={issue} />
      <Resolution siteId={siteId} issue={issue} workable={workable} />
      <IssueLinks siteId={siteId} issue={issue} />
      <IssueTimeline siteId={siteId} issue={issue} />
      {editing && (
        <EditIssueSheet siteId={siteId} issue={issue} onClose={() => setEditing(undefined)} />
      )}
    </Screen>
  );
}
