import { router } from 'expo-router';
import { Button } from '@/components/common/Button';
import { Header } from '@/components/common/Header';
import { PagedList } from '@/components/common/PagedList';
import { Placeholder } from '@/components/common/Placeholder';
import { RefreshButton } from '@/components/common/RefreshButton';
import { Screen } from '@/components/common/Screen';
import { PostCard } from '@/components/post/PostCard';
import { useBonds } from '@/hooks/useBonds';
import { useFeed } from '@/hooks/useFeed';
import { itemsOf } from '@/lib/cache/queryClient';

export function Feed() {
  const feed = useFeed();
  const hasBonds = !!useBonds().data?.bonded.length;

  return (
    <Screen
      scrolls={false}
      header={<Header title="Feed" onBack={null} action={<RefreshButton query={feed} />} />}
    >
      <PagedList
        query={feed}
        subject="your feed"
        data={itemsOf(feed.data)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PostCard post={item} />}
        empty={
          <Placeholder
            title={hasBonds ? 'Nothing from your bonds yet' : 'Your feed is quiet'}
            text="Bond with watchers to see their posts."
          >
            <Button small label="Find watchers" onPress={() => router.navigate('/bonds')} />
          </Placeholder>
        }
      />
    </Screen>
  );
}
