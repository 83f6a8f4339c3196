import { usePlanToPinOn } from '../../application/items/places';
import { pinIn } from '../../navigation/pinIn';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { BesidePlan } from './BesidePlan';
import { RecordPane } from './RecordPane';

export function NewRecordScreen({ route }: ScreenProps<'NewRecord'>) {
  const { planId, x, y, buildingId = null, labelCode = null, ...request } = route.params;
  const { siteId, itemId, inspectionId } = request;
  const go = useGo();
  const pin = pinIn({ planId, x, y });
  const planToPinOn = usePlanToPinOn(siteId);

  function leave() {
    if (inspectionId) go.backTo('Inspection', { siteId, inspectionId, itemId, recorded: true });
    else if (planId) go.backTo('Plan', { siteId, planId, savedItemId: itemId });
    // A scan leaves no list behind it in which to find the record and pin it.
    else if (labelCode && planToPinOn)
      go.replace('Plan', { siteId, planId: planToPinOn, placeItemId: itemId });
    else if (labelCode) go.replace('Record', { siteId, itemId });
    else go.back();
  }

  return (
    <BesidePlan {...{ siteId, itemId, pin }}>
      <RecordPane
        {...request}
        intent="new"
        place={{ pin, buildingId, labelCode, level: '' }}
        onClose={go.back}
        onSaved={leave}
      />
    </BesidePlan>
  );
}
