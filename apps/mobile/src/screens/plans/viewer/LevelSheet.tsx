import { inOrder } from '@emberseal/domain/sites/buildings';
import { CENSUS } from '@emberseal/domain/sites/model';
import { Fragment } from 'react';

import { afterTap } from '../../../application/afterTap';
import { useRow, useRows } from '../../../application/rows';
import { PlanRow } from '../../../components/plans/PlanRow';
import { SectionHeading } from '../../../components/SectionHeading';
import { Sheet } from '../../../components/Sheet';
import type { Viewer } from './usePlanViewer';

export function LevelSheet({ viewer, onClose }: Readonly<{ viewer: Viewer; onClose: () => void }>) {
  const { siteId } = viewer;
  const census = useRow(siteId, ...CENSUS) ?? null;
  const plans = inOrder(useRows(siteId, 'plans') ?? []);
  const isHere = ({ id }: { id: string }) => Number(id === viewer.plan.buildingId);
  const buildings = inOrder(useRows(siteId, 'buildings') ?? [])
    .map((building) => ({
      ...building,
      plans: plans.filter(({ buildingId }) => buildingId === building.id),
    }))
    .filter((building) => building.plans.length > 0)
    .sort((one, other) => isHere(other) - isHere(one));

  function switchTo(planId: string) {
    onClose();
    if (planId !== viewer.plan.id) void afterTap(viewer.switchTo)(planId);
  }

  return (
    <Sheet title="Switch plan" onClose={onClose} gap="none">
      {buildings.map((building) => (
        <Fragment key={building.id}>
          <SectionHeading title={building.name} />
          {building.plans.map((plan) => (
            <PlanRow
              key={plan.id}
              {...{ siteId, plan, census }}
              selected={plan.id === viewer.plan.id}
              onPress={() => switchTo(plan.id)}
            />
          ))}
        </Fragment>
      ))}
    </Sheet>
  );
}
