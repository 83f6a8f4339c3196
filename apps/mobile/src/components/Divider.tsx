import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/useTheme';

export function Divider() {
  const { colours } = useTheme();
  return <View style={[styles.line, { backgroundColor: colours.divider }]} />;
}

const styles = StyleSheet.create({ line: { height: 1 } });
