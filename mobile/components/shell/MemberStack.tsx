import { Stack } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { useHasWaited } from '@/hooks/useIsSettled';
import { colors } from '@/theme';
import { BackgroundWork } from './BackgroundWork';
import { STACK_OPTIONS } from './stackOptions';

export function MemberStack() {
  // The first screen draws from the cache before the socket and the queue compete with it.
  const hasDrawn = useHasWaited(500);
  return (
    <View style={styles.fill}>
      <OfflineBanner />
      {/* Measured again, so that screens under the banner leave no room for the status bar. */}
      <SafeAreaProvider>
        <Stack screenOptions={STACK_OPTIONS}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
        </Stack>
      </SafeAreaProvider>
      {hasDrawn && <BackgroundWork />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, backgroundColor: colors.surface } });
