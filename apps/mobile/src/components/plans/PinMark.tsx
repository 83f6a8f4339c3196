import { PIN_SIZE } from '@emberseal/domain/plans/markers';
import { StyleSheet, View } from 'react-native';

import { radius } from '../../theme/scale';
import { Icon } from '../Icon';
import type { StatusLook } from '../items/statusLook';
import { onPaper, paper } from './paper';

export function PinMark({ look: { tone, glyph, hollow } }: Readonly<{ look: StatusLook }>) {
  const colour = onPaper[tone];
  return (
    <View style={[styles.pin, hollow ? { borderColor: colour } : { backgroundColor: colour }]}>
      <Icon name={glyph} size="small" colour={hollow ? colour : paper} />
    </View>
  );
}

/** Rings the pin or cluster that follows it. */
export function Halo() {
  return <View style={styles.halo} />;
}

export const MARK_SHADOW = `0 1px 3px ${onPaper.scrim}`;

const styles = StyleSheet.create({
  pin: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: paper,
    backgroundColor: paper,
    boxShadow: MARK_SHADOW,
  },
  halo: {
    position: 'absolute',
    inset: -6,
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: onPaper.accent,
    backgroundColor: paper,
  },
});
