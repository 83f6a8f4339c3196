import { StyleSheet } from 'react-native';

import { space, touchTarget } from '../../theme/scale';
import { Divider } from '../Divider';
import { Row } from '../Row';
import { Text } from '../Text';

export function ColumnHeading({ title }: Readonly<{ title: string }>) {
  return (
    <>
      <Row style={styles.heading}>
        <Text variant="strong" heading={2}>
          {title}
        </Text>
      </Row>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: touchTarget, paddingHorizontal: space.section },
});
