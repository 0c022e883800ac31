import { Tabs } from 'expo-router/js-tabs';
import {
  SafeAreaFrameContext,
  SafeAreaProvider,
  useSafeAreaFrame,
} from 'react-native-safe-area-context';
import { TabBar, TABS } from './TabBar';

export function MemberTabs() {
  // iOS measures a tab's frame from the tab, but clearing the keyboard needs it from the window.
  const frame = useSafeAreaFrame();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      // Measured again, because the tab bar already keeps screens clear of the home bar.
      screenLayout={({ children }) => (
        <SafeAreaProvider>
          <SafeAreaFrameContext value={frame}>{children}</SafeAreaFrameContext>
        </SafeAreaProvider>
      )}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
