import { useRow } from '../../application/rows';
import { NotOnDevice } from '../../components/NotOnDevice';
import type { ScreenProps } from '../../navigation/routes';
import { PlanViewer } from './viewer/PlanViewer';

export function PlanScreen({ route, navigation }: ScreenProps<'Plan'>) {
  const { params } = route;
  const plan = useRow(params.siteId, 'plans', params.planId);
  if (plan && !plan.removed) {
    return <PlanViewer key={plan.id} {...{ plan, params }} setParams={navigation.setParams} />;
  }
  return <NotOnDevice thing="Plan" loading={plan === undefined} />;
}
