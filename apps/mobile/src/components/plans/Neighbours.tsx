import { STATUSES } from '@emberseal/domain/items/status';
import { statusTally } from '@emberseal/domain/items/indexes';
import { PIN_SIZE } from '@emberseal/domain/plans/markers';
import type { Sight } from '@emberseal/domain/plans/camera';
import type { Pin, Point } from '@emberseal/domain/plans/model';
import { StyleSheet, View } from 'react-native';

import { usePlanItems } from '../../application/plans/usePlanItems';
import { useSiteSummary } from '../../application/rows';
import { totalOf } from '../../application/sites/tallies';
import { PinMark } from './PinMark';
import { statusPins, type PlanPin } from './planPins';

/** Finding them reads all of a site's items, which a glance at one record of a large site must not. */
const MOST_ITEMS_TO_READ = 1000;

type Props = Sight & Readonly<{ siteId: string; pin: Pin }>;

/** The other pins in a plan extract. */
export function Neighbours(props: Props) {
  const summary = useSiteSummary(props.siteId);
  const items = summary ? totalOf([summary], STATUSES.map(statusTally)) : 0;
  return items <= MOST_ITEMS_TO_READ && <PinsAround {...props} />;
}

function PinsAround({ siteId, pin, shown, area }: Props) {
  const apart = (one: Point, other: Point) =>
    Math.hypot((one.x - other.x) * shown.width, (one.y - other.y) * shown.height) > PIN_SIZE;
  const drawn: PlanPin[] = [];
  for (const other of statusPins(usePlanItems(siteId, pin.planId) ?? [])) {
    const inSight =
      Math.abs(other.x - pin.x) < area.width / 2 && Math.abs(other.y - pin.y) < area.height / 2;
    if (inSight && [pin, ...drawn].every((placed) => apart(placed, other))) drawn.push(other);
  }
  return drawn.map(({ id, x, y, look }) => (
    <View key={id} style={[styles.pin, { left: x * shown.width, top: y * shown.height }]}>
      <PinMark look={look} />
    </View>
  ));
}

const styles = StyleSheet.create({ pin: { position: 'absolute', margin: -PIN_SIZE / 2 } });
