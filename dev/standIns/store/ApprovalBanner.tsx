import { StyleSheet } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { Button } from '@/components/common/Button';
import { useSession } from '@/stores/session';
import { shadows, space } from '@/theme';

interface Props {
  onPress: () => void;
}

/** Stands in for the request that would reach the approver's phone. */
export function ApprovalBanner({ onPress }: Props) {
  if (useSession(({ phase }) => phase !== 'member')) return null;
  return (
    <Button label="Answer in test store" look="ink" small onPress={onPress} style={styles.banner} />
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + 14,
    right: space.card,
    boxShadow: shadows.floating,
  },
});
