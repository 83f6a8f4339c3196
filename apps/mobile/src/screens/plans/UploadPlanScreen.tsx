import { dotted } from '@emberseal/domain/text/dotted';

import { useCan } from '../../application/commands';
import { useRow } from '../../application/rows';
import { NoWriteAccess } from '../../components/NoWriteAccess';
import type { ScreenProps } from '../../navigation/routes';
import { AddPlans } from './upload/AddPlans';
import { ReplaceDrawing } from './upload/ReplaceDrawing';

export function UploadPlanScreen({ route }: ScreenProps<'UploadPlan'>) {
  const { siteId, buildingId, replacePlanId } = route.params;
  const site = useRow(siteId, 'sites', siteId);
  const building = useRow(siteId, 'buildings', buildingId);
  if (!useCan('plan.add', siteId)) {
    return <NoWriteAccess title="Upload plan" refusal="You cannot change this site’s plans" />;
  }
  return replacePlanId ? (
    <ReplaceDrawing siteId={siteId} planId={replacePlanId} />
  ) : (
    <AddPlans siteId={siteId} buildingId={buildingId} place={dotted(site?.name, building?.name)} />
  );
}
