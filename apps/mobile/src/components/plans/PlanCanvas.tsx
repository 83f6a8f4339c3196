import { StyleSheet, View } from 'react-native';

import { usePlanDrawing } from '../../application/plans/usePlanDrawing';
import type { PagePicture } from '../../application/plans/useRenderer';
import { EmptyState } from '../EmptyState';
import { floatingClearance } from '../FloatingButton';
import { useClearOfNotices } from '../footRoom';
import { Loading } from '../Loading';
import { paper } from './paper';
import { PlanStage, type PlanStageProps } from './PlanStage';
import { TilesToCome } from './TilesToCome';
import { useFrame } from './useFrame';

type Props = PlanStageProps &
  Readonly<{
    /** An earlier revision to show in place of the one in use. */
    drawingId?: string;
    /** A drawing that has not been stored yet, to show in place of the plan's own. */
    preview?: PagePicture;
  }>;

/** A plan with its pins, to pan and zoom. It fills its parent. */
export function PlanCanvas({ drawingId, preview, ...stage }: Props) {
  const { siteId, planId } = stage;
  const { plan, drawing } = usePlanDrawing(siteId, planId, drawingId);
  const { frame, onLayout } = useFrame();
  const picture = preview ?? drawing;
  // The zoom buttons float where a screen's main action would.
  useClearOfNotices('floating', floatingClearance);
  return (
    <View onLayout={onLayout} style={[styles.canvas, picture && styles.paper]}>
      {picture === undefined && <Loading label="Opening the plan" />}
      {picture === null && (
        <EmptyState
          icon="cloud-download-outline"
          title="This drawing is not on this device yet"
          message="It downloads by itself when you have signal."
        />
      )}
      {plan && picture && frame && (
        <PlanStage key={planId} {...stage} {...{ picture, frame }} label={`Plan of ${plan.name}`} />
      )}
      {drawing && !preview && <TilesToCome siteId={siteId} drawing={drawing} />}
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1 }, paper: { backgroundColor: paper } });
