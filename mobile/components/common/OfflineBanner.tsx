import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NoSignalIcon } from '@/assets/icon/common/NoSignalIcon';
import { useOffline } from '@/stores/connection';
import { colors, scaledStyles } from '@/theme';
import { Text } from './Text';

export function OfflineBanner() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!useOffline()) return null;
  return (
    <View role="status" style={[styles.banner, { marginTop: insets.top }]}>
      <NoSignalIcon size={15} color={colors.surface} />
      <Text variant="captionStrong" color="surface">
        Offline
      </Text>
    </View>
  );
}

const useStyles = scaledStyles(({ size }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: size(6),
    padding: size(5),
    backgroundColor: colors.ink,
  },
}));
