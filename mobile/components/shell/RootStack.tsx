import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DialogHost } from '@/components/common/DialogHost';
import { ToastHost } from '@/components/common/ToastHost';
import { useLaunch } from '@/hooks/useLaunch';
import { useReconnection } from '@/hooks/useReconnection';
import { queryClient } from '@/lib/cache/queryClient';
import { useSession } from '@/stores/session';
import { STACK_OPTIONS } from './stackOptions';

export function RootStack() {
  const phase = useSession((session) => session.phase);
  useReconnection();
  if (!useLaunch()) return null;

  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <StatusBar style="dark" />
        <Stack screenOptions={STACK_OPTIONS}>
          <Stack.Screen name="index" />
          <Stack.Protected guard={phase === 'signedOut'}>
            <Stack.Screen name="intro" />
            <Stack.Screen name="sign-in" />
          </Stack.Protected>
          <Stack.Protected guard={phase === 'onboarding'}>
            <Stack.Screen name="onboarding" />
          </Stack.Protected>
          <Stack.Protected guard={phase === 'member'}>
            <Stack.Screen name="(member)" />
          </Stack.Protected>
        </Stack>
        <DialogHost />
        <ToastHost />
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
