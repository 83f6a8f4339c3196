import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../theme/scale';
import { Row } from './Row';
import { Text } from './Text';

type Props = Readonly<{ title: string; trailing?: ReactNode }>;

export function SectionHeading({ title, trailing }: Props) {
  return (
    <Row style={styles.heading}>
      <Text grow variant="label" tone="muted" heading={2}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.small } });
