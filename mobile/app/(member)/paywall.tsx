import { Stack } from 'expo-router';
import { PaywallScreen } from '@/components/premium/PaywallScreen';

// Not a native modal, over which iOS would show no dialog or toast.
const OPTIONS = { animation: 'slide_from_bottom' } as const;

export default function PaywallRoute() {
  return (
    <>
      <Stack.Screen options={OPTIONS} />
      <PaywallScreen />
    </>
  );
}
