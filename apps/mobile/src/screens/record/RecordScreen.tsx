import { useNavigationState } from '@react-navigation/native';

import { useRow } from '../../application/rows';
import { Loading } from '../../components/Loading';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { BesidePlan } from './BesidePlan';
import { RecordPane } from './RecordPane';

export function RecordScreen({ route }: ScreenProps<'Record'>) {
  const { followUp, issueId, ...request } = route.params;
  const { siteId, itemId, inspectionId } = request;
  const go = useGo();
  const item = useRow(siteId, 'items', itemId);
  const planId = item?.pin?.planId;
  const cameFrom = useNavigationState(
    ({ routes }) => routes[routes.findIndex(({ key }) => key === route.key) - 1]?.name,
  );

  /** Finished work returns to the round that it is part of. Otherwise the record stays open. */
  function wayOut() {
    if (inspectionId)
      return () => go.backTo('Inspection', { siteId, inspectionId, itemId, recorded: true });
    if (issueId || cameFrom === 'MyDrafts') return go.back;
    if (followUp) return () => go.replace('Record', { siteId, itemId });
    if (planId && cameFrom === 'Plan')
      return () => go.backTo('Plan', { siteId, planId, savedItemId: itemId });
    return undefined;
  }

  if (item === undefined) return <Loading />;
  return (
    <BesidePlan {...{ siteId, itemId }} pin={item?.pin ?? null}>
      <RecordPane {...request} intent={followUp} onClose={go.back} onSaved={wayOut()} />
    </BesidePlan>
  );
}
