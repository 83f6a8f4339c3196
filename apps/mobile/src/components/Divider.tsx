import { StyleSheet, View } from 'react-native';

import { ground } from '../theme/sharedStyles';
import { useTheme } from '../theme/useTheme';

export function Divider() {
  const { colours } = useTheme();
  return <View style={[styles.line, ground(colours.divider)]} />;
}

const styles = StyleSheet.create({ line: { height: 1 } });
