import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { colors } from '@/theme';
import { BackgroundWork } from './BackgroundWork';
import { PlainStack } from './PlainStack';

export function MemberStack() {
  return (
    <View style={styles.fill}>
      <OfflineBanner />
      {/* Measured again, so that screens under the banner leave no room for the status bar. */}
      <SafeAreaProvider>
        <PlainStack />
      </SafeAreaProvider>
      <BackgroundWork />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, backgroundColor: colors.surface } });
