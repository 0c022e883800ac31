import { router } from 'expo-router';
import { Button } from '@/components/common/Button';
import { Placeholder } from '@/components/common/Placeholder';
import { Screen } from '@/components/common/Screen';

export function NotFoundScreen() {
  return (
    <Screen>
      <Placeholder title="Nothing nests here" text="That link doesn’t lead anywhere in Nestwick.">
        <Button label="Back to the map" onPress={() => router.replace('/')} />
      </Placeholder>
    </Screen>
  );
}
