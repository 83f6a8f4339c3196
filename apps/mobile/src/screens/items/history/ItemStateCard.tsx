import { dotted } from '@emberseal/domain/text/dotted';
import type { ReactNode } from 'react';

import { SHARED } from '@emberseal/domain/commands/collections';
import type { ItemState, RecordState } from '@emberseal/domain/history/asAt';
import { stageOf } from '@emberseal/domain/workflows/stages';

import { usePlaceText } from '../../../application/items/places';
import { useRow } from '../../../application/rows';
import { Card } from '../../../components/Card';
import { StatusBadge } from '../../../components/items/StatusBadge';
import { KeyValues } from '../../../components/KeyValue';

type Props = Readonly<{
  siteId: string;
  title: string;
  state: ItemState;
  record: RecordState | undefined;
  children?: ReactNode;
}>;

const KINDS = { correction: 'Correction', work: 'New work' };
const STATUSES = { draft: 'Draft', imported: 'Imported', submitted: undefined };

/** How an item and one of its records stood at some moment. */
export function ItemStateCard({ siteId, title, state, record, children }: Props) {
  const place = usePlaceText(siteId, state);
  const template = useRow(SHARED, 'templates', record?.templateId);
  const workflow = useRow(SHARED, 'workflows', record?.workflowId);
  const stage =
    record && (STATUSES[record.status] ?? (workflow && stageOf(workflow, record.stage)?.label));
  const facts = {
    Record: dotted(
      template?.name,
      record?.follows && KINDS[record.follows.kind],
      record?.deleted && 'Deleted',
    ),
    Stage: stage,
    'Recorded by': record?.createdBy.name,
    'Approved by': record?.final === 'accepted' && record.moved?.by.name,
    Place: place,
    Sticker: state.labelCode,
  };
  return (
    <Card
      title={title}
      gap="small"
      trailing={<StatusBadge status={state.status} deleted={state.deleted} />}
    >
      <KeyValues facts={facts} />
      {children}
    </Card>
  );
}
