import { type ErrorBoundaryProps, router } from 'expo-router';
import { Button } from '@/components/common/Button';
import { Placeholder } from '@/components/common/Placeholder';
import { Screen } from '@/components/common/Screen';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  function startOver() {
    router.replace('/');
    void retry();
  }

  return (
    <Screen>
      <Placeholder
        title="Something went wrong"
        text="Your posts and drafts are safe on this device."
      >
        <Button label="Back to the map" onPress={startOver} />
      </Placeholder>
    </Screen>
  );
}
