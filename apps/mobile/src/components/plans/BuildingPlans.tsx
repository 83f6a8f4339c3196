import type { Plan } from '@emberseal/domain/plans/model';
import { inOrder } from '@emberseal/domain/sites/buildings';
import { CENSUS, type Building } from '@emberseal/domain/sites/model';
import { counted } from '@emberseal/domain/text/counting';

import { useCan } from '../../application/commands';
import { useRow, useRows } from '../../application/rows';
import { useGo } from '../../navigation/useGo';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Thumbnail } from '../media/Thumbnail';
import { UnsentBadge } from '../SyncBadge';
import { PlanMenu } from './PlanMenu';

type Props = Readonly<{ siteId: string; building: Building }>;

function summaryOf({ name, level, drawingIds }: Plan, pins: number): string {
  return [
    level !== name && level,
    pins ? counted(pins, 'pin') : 'No pins yet',
    drawingIds.length > 1 && `Revision ${drawingIds.length}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function BuildingPlans({ siteId, building }: Props) {
  const go = useGo();
  const mayManage = useCan('plan.add', siteId);
  const all = useRows(siteId, 'plans');
  const census = useRow(siteId, ...CENSUS);
  if (!all || census === undefined) return null;
  const plans = inOrder(all.filter(({ buildingId }) => buildingId === building.id));

  return (
    <Card rows>
      {plans.map((plan) => (
        <ListRow
          key={plan.id}
          title={plan.name}
          subtitle={summaryOf(plan, census?.holds[plan.id] ?? 0)}
          leading={<Thumbnail scope={siteId} file={plan.thumbnail} size={56} label="" />}
          trailing={<UnsentBadge scope={siteId} collection="plans" id={plan.id} />}
          after={mayManage && <PlanMenu {...{ siteId, plan, plans, census }} />}
          chevron={!mayManage}
          onPress={() => go.to('Plan', { siteId, planId: plan.id })}
        />
      ))}
      {mayManage ? (
        <ListRow
          title="Upload plan"
          subtitle={plans.length ? undefined : 'Add a PDF or image of each level, to pin items on.'}
          icon="tray-arrow-up"
          tone="accent"
          chevron={false}
          onPress={() => go.to('UploadPlan', { siteId, buildingId: building.id })}
        />
      ) : (
        plans.length === 0 && (
          <ListRow
            title="No plans yet"
            subtitle="A manager uploads the drawings for this building."
            icon="floor-plan"
          />
        )
      )}
    </Card>
  );
}
