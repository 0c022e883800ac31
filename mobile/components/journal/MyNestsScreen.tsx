import { Header } from '@/components/common/Header';
import { PagedList } from '@/components/common/PagedList';
import { Placeholder } from '@/components/common/Placeholder';
import { Screen } from '@/components/common/Screen';
import { PostCard } from '@/components/post/PostCard';
import { useJournal } from '@/hooks/useJournal';
import { itemsOf } from '@/lib/cache/queryClient';

export function MyNestsScreen() {
  const journal = useJournal();
  return (
    <Screen scrolls={false} header={<Header title="My Nests" onBack={null} />}>
      <PagedList
        query={journal}
        subject="your posts"
        data={itemsOf(journal.data)}
        renderItem={({ item }) => <PostCard post={item} />}
        empty={<Placeholder title="No posts yet" />}
      />
    </Screen>
  );
}
