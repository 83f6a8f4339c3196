import { memo } from 'react';

import { dateText } from '@emberseal/domain/calendar/dates';
import { SHARED } from '@emberseal/domain/commands/collections';
import type { Item } from '@emberseal/domain/items/model';

import { useRow } from '../../application/rows';
import { Card } from '../../components/Card';
import { ItemIssues } from '../../components/issues/ItemIssues';
import { StageBadge } from '../../components/items/StageBadge';
import { ListRow } from '../../components/ListRow';
import { PlanExtract } from '../../components/plans/PlanExtract';
import { useGo } from '../../navigation/useGo';
import { useIsWide } from '../../theme/useIsWide';

type Props = Readonly<{ siteId: string; item: Item; recordId?: string }>;

const EXTRACT_HEIGHT = 160;

/** What belongs to the item and not to one record: its issues, its other records and its pin. */
export const ItemDetails = memo(function ItemDetails({ siteId, item, recordId }: Props) {
  const go = useGo();
  const wide = useIsWide();
  const { id: itemId, pin } = item;
  const others = item.recordIds.filter((id) => id !== recordId).reverse();
  return (
    <>
      <ItemIssues {...{ siteId, item }} />
      {others.length > 0 && (
        <Card rows title={item.recordIds.at(-1) === recordId ? 'Earlier records' : 'Other records'}>
          {others.map((id) => (
            <OtherRecord key={id} {...{ siteId, item }} recordId={id} />
          ))}
        </Card>
      )}
      {pin && !wide && (
        <PlanExtract
          {...{ siteId, pin, itemId }}
          height={EXTRACT_HEIGHT}
          onPress={() => go.to('Plan', { siteId, planId: pin.planId, itemId })}
        />
      )}
    </>
  );
});

function OtherRecord({ siteId, item, recordId }: Props) {
  const go = useGo();
  const record = useRow(siteId, 'records', recordId);
  const template = useRow(SHARED, 'templates', record?.templateId);
  if (!record || !template) return null;
  return (
    <ListRow
      title={record.follows?.kind === 'correction' ? `${template.name}, corrected` : template.name}
      subtitle={`${record.createdBy.name} · ${dateText(record.createdAt)}`}
      trailing={<StageBadge record={record} />}
      onPress={() => go.push('Record', { siteId, itemId: item.id, recordId })}
    />
  );
}
