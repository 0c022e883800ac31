import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/common/Notice';
import { space } from '@/theme';

/** A notice as wide as the search pill above it. */
export function SearchNotice(props: ComponentProps<typeof Notice>) {
  return (
    <View style={styles.inset}>
      <Notice {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.card, paddingBottom: space.listGap },
});
