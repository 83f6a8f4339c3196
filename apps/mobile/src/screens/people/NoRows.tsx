import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { space } from '../../theme/scale';

/** Takes the place of the rows in a card that has none. */
export function NoRows({ children }: Readonly<{ children: string }>) {
  return (
    <View style={styles.remark}>
      <Text tone="muted">{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  remark: { paddingTop: space.tiny, paddingBottom: space.medium },
});
