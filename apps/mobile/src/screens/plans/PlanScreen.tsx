import { useDeferredValue } from 'react';

import { useRow } from '../../application/rows';
import { NotOnDevice } from '../../components/NotOnDevice';
import type { ScreenProps } from '../../navigation/routes';
import { PlanViewer } from './viewer/PlanViewer';

export function PlanScreen({ route, navigation }: ScreenProps<'Plan'>) {
  // One plan stays on screen while the next is drawn in slices.
  const earlier = useDeferredValue(route.params);
  const params = earlier.planId === route.params.planId ? route.params : earlier;
  const plan = useRow(params.siteId, 'plans', params.planId);
  if (plan && !plan.removed) {
    return <PlanViewer key={plan.id} {...{ plan, params }} setParams={navigation.setParams} />;
  }
  return <NotOnDevice thing="Plan" loading={plan === undefined} />;
}
