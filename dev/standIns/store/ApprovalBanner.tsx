import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';

interface Props {
  onPress: () => void;
}

/** Stands in for the request that would reach a parent's phone. */
export function ApprovalBanner({ onPress }: Props) {
  return (
    <Button
      label="Test store: answer the request"
      look="ink"
      small
      onPress={onPress}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', top: 120, alignSelf: 'center' },
});
