import { Tabs } from 'expo-router/js-tabs';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { TabBar, TABS } from './TabBar';

export function MemberTabs() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      // Measured again, because the tab bar already keeps screens clear of the home bar.
      screenLayout={({ children }) => <SafeAreaProvider>{children}</SafeAreaProvider>}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
