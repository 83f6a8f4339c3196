import { dotted } from '@emberseal/domain/text/dotted';
import type { ReactNode } from 'react';

import { dateText } from '@emberseal/domain/calendar/dates';
import type { IssueEntry } from '@emberseal/domain/issues/log';

import { ListRow } from '../ListRow';
import { Thumbnail } from '../media/Thumbnail';
import { IssueBadges } from './IssueBadges';

type Props = Readonly<{
  issue: IssueEntry;
  /** For a list that spans sites. */
  siteName?: string;
  selected?: boolean;
  before?: ReactNode;
  onPress: () => unknown;
}>;

function whenText({ closedAt, dueDate }: IssueEntry) {
  if (closedAt !== null) return `Closed ${dateText(closedAt)}`;
  return dueDate && `Due ${dateText(dueDate)}`;
}

export function IssueRow({ issue, siteName, ...row }: Props) {
  const lines = [dotted(siteName, issue.itemNumber), dotted(whenText(issue), issue.assignee?.name)];
  return (
    <ListRow
      {...row}
      title={issue.title}
      subtitle={lines.filter(Boolean).join(siteName ? '\n' : ' · ')}
      chevron={false}
      leading={<Thumbnail scope={issue.siteId} file={issue.thumbnail ?? null} size={56} label="" />}
    >
      <IssueBadges issue={issue} />
    </ListRow>
  );
}
