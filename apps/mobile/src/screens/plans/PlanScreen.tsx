import { useRow } from '../../application/rows';
import { EmptyState } from '../../components/EmptyState';
import { Loading } from '../../components/Loading';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { PlanViewer } from './viewer/PlanViewer';

export function PlanScreen({ route, navigation }: ScreenProps<'Plan'>) {
  const { params } = route;
  const plan = useRow(params.siteId, 'plans', params.planId);
  if (plan && !plan.removed) {
    return <PlanViewer key={plan.id} {...{ plan, params }} setParams={navigation.setParams} />;
  }
  return (
    <Screen title="Plan">
      {plan === undefined ? (
        <Loading label="Opening the plan" />
      ) : (
        <EmptyState
          icon="floor-plan"
          title="This plan is not here"
          message="It has been removed, or has not reached this device yet."
        />
      )}
    </Screen>
  );
}
