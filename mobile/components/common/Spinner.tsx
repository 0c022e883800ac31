import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, space } from '@/theme';

export function Spinner() {
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={colors.blue}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: space.gutter } });
