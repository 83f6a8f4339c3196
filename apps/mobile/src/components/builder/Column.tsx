import type { ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../theme/scale';
import { useGutter } from '../../theme/useIsWide';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from '../keyboard';
import { Stack } from '../Stack';

type Props = Readonly<{ ref?: Ref<KeyboardAwareScrollViewRef>; children: ReactNode }>;

/** One of a builder's columns, which each scroll by themselves. */
export function Column({ ref, children }: Props) {
  const gutter = useGutter();
  return (
    <KeyboardAwareScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      bottomOffset={space.page}
    >
      <Stack style={[styles.body, { paddingHorizontal: gutter }]}>{children}</Stack>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: space.medium, paddingBottom: space.section },
});
