import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../theme/scale';
import { useIsCramped } from '../theme/useIsWide';
import { Row } from './Row';
import { Stack } from './Stack';

type Props = Readonly<{ by: ReactNode; children: ReactNode }>;

/** Lines that fill a row, and the badges at its end. Large text moves the badges beneath. */
export function Trailed({ by, children }: Props) {
  const cramped = useIsCramped();
  const badges = by ? (
    <Row wrap style={cramped ? styles.beneath : styles.beside}>
      {by}
    </Row>
  ) : null;
  return (
    <>
      <Stack grow gap="none">
        {children}
        {cramped && badges}
      </Stack>
      {!cramped && badges}
    </>
  );
}

const styles = StyleSheet.create({
  beside: { justifyContent: 'flex-end', maxWidth: '50%' },
  beneath: { paddingTop: space.tiny },
});
