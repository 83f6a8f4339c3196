import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { space } from '../theme/scale';
import { useIsWide } from '../theme/useIsWide';

type Props = Readonly<{ wrap?: boolean; children: ReactNode }>;

/** On a phone the chips scroll sideways, out to the screen's edges; at a desk they wrap. */
export function ChipRow({ wrap, children }: Props) {
  const wide = useIsWide();
  if (wide || wrap) return <View style={styles.wrapped}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.small },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.large },
  line: { alignItems: 'center', gap: space.small, paddingHorizontal: space.large },
});
