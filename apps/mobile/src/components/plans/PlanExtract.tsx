import { statusOf } from '@emberseal/domain/items/status';
import { extractAround } from '@emberseal/domain/plans/framing';
import { PIN_SIZE } from '@emberseal/domain/plans/markers';
import type { Drawing, Pin, Size } from '@emberseal/domain/plans/model';
import { layersUpTo, sizeOf } from '@emberseal/domain/plans/tiles';
import { StyleSheet, View } from 'react-native';

import { usePlanDrawing } from '../../application/plans/usePlanDrawing';
import { useRow } from '../../application/rows';
import { radius } from '../../theme/scale';
import { useTheme } from '../../theme/useTheme';
import { STATUS_LOOKS, type StatusLook } from '../items/statusLook';
import { Tappable } from '../Tappable';
import { Neighbours } from './Neighbours';
import { paper } from './paper';
import { Halo, PinMark } from './PinMark';
import { NEW_PIN } from './planPins';
import { sharpPixels, Tiles } from './Tiles';
import { useFrame } from './useFrame';

type Props = Readonly<{
  siteId: string;
  pin: Pin;
  /** Gives the pin that item's status. */
  itemId?: string;
  height: number;
  withNeighbours?: boolean;
  onPress?: () => unknown;
}>;

/** The part of a plan around one pin. */
export function PlanExtract({ siteId, pin, itemId, height, withNeighbours, onPress }: Props) {
  const { colours } = useTheme();
  const { plan, drawing } = usePlanDrawing(siteId, pin.planId);
  const item = useRow(siteId, 'items', itemId);
  const { frame, onLayout } = useFrame();
  const look = item ? STATUS_LOOKS[statusOf(item)] : NEW_PIN;
  const style = [styles.extract, { height, borderColor: colours.divider }];
  const content = (
    <View aria-hidden onLayout={onLayout} style={styles.inside}>
      {drawing && frame && (
        <AreaAroundPin {...{ siteId, drawing, frame, pin, look, withNeighbours }} />
      )}
    </View>
  );
  return onPress ? (
    <Tappable aria-label="Show on plan" onPress={onPress} style={style}>
      {content}
    </Tappable>
  ) : (
    <View accessible role="img" aria-label={`The pin on ${plan?.name ?? 'its plan'}`} style={style}>
      {content}
    </View>
  );
}

type AreaProps = Pick<Props, 'siteId' | 'pin' | 'withNeighbours'> &
  Readonly<{ drawing: Drawing; frame: Size; look: StatusLook }>;

function AreaAroundPin({ siteId, drawing, frame, pin, look, withNeighbours }: AreaProps) {
  const { shown, area } = extractAround({ picture: sizeOf(drawing), frame }, pin);
  const layer = layersUpTo(drawing.layers, sharpPixels(shown.width)).at(-1);
  const sheet = { ...shown, left: -area.left * shown.width, top: -area.top * shown.height };
  return (
    <View style={[styles.sheet, sheet]}>
      {layer && <Tiles {...{ siteId, layer, area }} tileSize={drawing.tileSize} />}
      {withNeighbours && <Neighbours {...{ siteId, pin, shown, area }} />}
      <View style={[styles.pin, { left: pin.x * shown.width, top: pin.y * shown.height }]}>
        <Halo />
        <PinMark look={look} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  extract: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.card,
    backgroundColor: paper,
  },
  inside: { flex: 1, pointerEvents: 'none' },
  sheet: { position: 'absolute' },
  pin: { position: 'absolute', margin: -PIN_SIZE / 2 },
});
