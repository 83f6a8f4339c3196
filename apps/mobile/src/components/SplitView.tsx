import { createContext, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { useIsWide } from '../theme/useIsWide';
import { useTheme } from '../theme/useTheme';

/** Tells a `Screen` which side it is on: the detail has no way back and no page title. */
export const Pane = createContext<'list' | 'detail' | undefined>(undefined);

type Props = Readonly<{
  list: ReactNode;
  /** Shown only at a desk. On a phone, open the detail's own route instead. */
  detail: ReactNode;
  detailWidth?: DimensionValue;
}>;

export function SplitView({ list, detail, detailWidth = '42%' }: Props) {
  const { colours } = useTheme();
  const wide = useIsWide();
  return (
    <View style={styles.split}>
      <View style={styles.list}>
        <Pane value="list">{list}</Pane>
      </View>
      {wide && detail ? (
        <View style={[styles.detail, { width: detailWidth, borderColor: colours.divider }]}>
          <Pane value="detail">{detail}</Pane>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  list: { flex: 1 },
  detail: { minWidth: 360, borderLeftWidth: 1 },
});
