import { useCan } from '../../application/commands';
import { useRow } from '../../application/rows';
import { EmptyState } from '../../components/EmptyState';
import { dotted } from '../../components/items/wording';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { AddPlans } from './upload/AddPlans';
import { ReplaceDrawing } from './upload/ReplaceDrawing';

export function UploadPlanScreen({ route }: ScreenProps<'UploadPlan'>) {
  const { siteId, buildingId, replacePlanId } = route.params;
  const site = useRow(siteId, 'sites', siteId);
  const building = useRow(siteId, 'buildings', buildingId);
  if (!useCan('plan.add', siteId)) {
    return (
      <Screen title="Upload plan">
        <EmptyState
          icon="lock-outline"
          title="You cannot change this site’s plans"
          message="Ask an administrator to give your team write access to it."
        />
      </Screen>
    );
  }
  return replacePlanId ? (
    <ReplaceDrawing siteId={siteId} planId={replacePlanId} />
  ) : (
    <AddPlans siteId={siteId} buildingId={buildingId} place={dotted(site?.name, building?.name)} />
  );
}
