import { useInfiniteQuery } from '@tanstack/react-query';
import { Header } from '@/components/common/Header';
import { PagedList } from '@/components/common/PagedList';
import { Placeholder } from '@/components/common/Placeholder';
import { Screen } from '@/components/common/Screen';
import { TaskButton } from '@/components/common/TaskButton';
import { WatcherRow } from '@/components/watcher/WatcherRow';
import { itemsOf, pagedQuery } from '@/lib/cache/queryClient';
import { socialKeys } from '@/lib/social/cache';
import { unmuteWatcher } from '@/lib/social/mutes';
import { listMutes } from '@/services/api/mutes';

export function MutedScreen() {
  const mutes = useInfiniteQuery(pagedQuery(socialKeys.mutes, listMutes));
  return (
    <Screen scrolls={false} header={<Header title="Muted accounts" />}>
      <PagedList
        query={mutes}
        subject="your muted accounts"
        data={itemsOf(mutes.data)}
        keyExtractor={({ mutedId }) => mutedId}
        renderItem={({ item: { profile } }) => (
          <WatcherRow profile={profile}>
            <TaskButton
              key={profile.id}
              small
              look="outline"
              label="Unmute"
              spokenLabel={`Unmute ${profile.displayName}`}
              task={() => unmuteWatcher(profile)}
            />
          </WatcherRow>
        )}
        empty={
          <Placeholder
            title="Nobody is muted"
            text="To stop seeing a watcher’s posts and comments, mute them from a post or their profile."
          />
        }
      />
    </Screen>
  );
}
