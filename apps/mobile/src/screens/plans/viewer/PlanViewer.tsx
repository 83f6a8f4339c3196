import { dotted } from '@emberseal/domain/text/dotted';

import { useRow } from '../../../application/rows';
import { PlanCanvas } from '../../../components/plans/PlanCanvas';
import { Screen } from '../../../components/Screen';
import { SplitView } from '../../../components/SplitView';
import { RecordPane } from '../../record/RecordPane';
import { PlanActions } from './PlanActions';
import { PlanBar } from './PlanBar';
import { EarlierRevision } from './Revisions';
import { StatusChips } from './StatusChips';
import { usePlanViewer, type ViewerProps } from './usePlanViewer';

export function PlanViewer(props: ViewerProps) {
  const viewer = usePlanViewer(props);
  const { siteId, plan, filter, selection, pinning, revision } = viewer;
  const site = useRow(siteId, 'sites', siteId);
  const building = useRow(siteId, 'buildings', plan.buildingId);

  return (
    <SplitView
      detailWidth="38%"
      detail={
        selection.beside && (
          <RecordPane
            key={selection.beside.id}
            siteId={siteId}
            itemId={selection.beside.id}
            onClose={selection.clear}
          />
        )
      }
      list={
        <Screen
          title={plan.name}
          subtitle={dotted(site?.name, building?.name)}
          scroll={false}
          actions={<PlanActions viewer={viewer} />}
          toolbar={
            <>
              <StatusChips items={viewer.items} filter={filter} />
              <EarlierRevision viewer={viewer} />
            </>
          }
          footer={(pinning.allowed || selection.inBar) && <PlanBar viewer={viewer} />}
        >
          <PlanCanvas
            siteId={siteId}
            planId={plan.id}
            drawingId={revision.id}
            pins={filter.pins}
            selectedId={pinning.item?.id ?? selection.item?.id}
            closeUp={viewer.items && selection.closeUp}
            onPressPin={selection.open}
            onPressSpot={pinning.onPressSpot}
            onLongPressSpot={pinning.onLongPressSpot}
          />
        </Screen>
      }
    />
  );
}
