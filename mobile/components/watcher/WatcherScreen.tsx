import { router, useLocalSearchParams } from 'expo-router';
import { Button } from '@/components/common/Button';
import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { UnlessSuspended } from '@/components/safety/UnlessSuspended';
import { useMe } from '@/stores/session';
import { OtherWatcher } from './OtherWatcher';
import { ProfileCard } from './ProfileCard';
import { WatcherPosts } from './WatcherPosts';

export function WatcherScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const me = useMe();
  const header = <Header title="Profile" />;

  if (id !== me.id) {
    return (
      <UnlessSuspended header={header}>
        <OtherWatcher key={id} id={id} />
      </UnlessSuspended>
    );
  }
  return (
    <Screen scrolls={false} header={header}>
      <WatcherPosts id={id} whenEmpty="Your nests and sightings will show here.">
        <ProfileCard profile={me}>
          {me.status === 'active' && (
            <Button
              small
              look="outline"
              label="Edit profile"
              onPress={() => router.navigate('/profile/edit')}
            />
          )}
        </ProfileCard>
      </WatcherPosts>
    </Screen>
  );
}
