import type { ReactElement } from 'react';
import { PagedList } from '@/components/common/PagedList';
import { Placeholder } from '@/components/common/Placeholder';
import { PostCard } from '@/components/post/PostCard';
import { useWatcherPosts } from '@/hooks/useWatchers';
import { itemsOf } from '@/lib/cache/queryClient';

interface Props {
  id: string;
  whenEmpty: string;
  /** Scrolls above the posts. */
  children: ReactElement;
}

export function WatcherPosts({ id, whenEmpty, children }: Props) {
  const posts = useWatcherPosts(id);
  return (
    <PagedList
      query={posts}
      subject="these posts"
      data={itemsOf(posts.data)}
      keyExtractor={(post) => post.id}
      ListHeaderComponent={children}
      renderItem={({ item }) => <PostCard post={item} />}
      empty={<Placeholder title="No posts yet" text={whenEmpty} />}
    />
  );
}
