import { StyleSheet, View } from 'react-native';
import { colors, radius } from '@/theme';

export function GrabBar() {
  return <View style={styles.bar} />;
}

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'center',
    width: 44,
    height: 4,
    marginTop: 8,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
});
