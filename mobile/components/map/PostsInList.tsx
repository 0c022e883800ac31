import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import type { Bounds, MapFilter, Post } from '@nestwick/contract';
import { PagedList } from '@/components/common/PagedList';
import { Placeholder } from '@/components/common/Placeholder';
import { PostCard } from '@/components/post/PostCard';
import { usePostsIn } from '@/hooks/usePostsIn';

interface Props {
  bounds: Bounds;
  filter: MapFilter;
}

export function PostsInList({ bounds, filter }: Props) {
  const { query, posts } = usePostsIn(bounds, filter);
  return (
    <PagedList
      query={query}
      subject={posts.length > 0 ? 'the rest' : 'the posts here'}
      data={posts}
      keyExtractor={idOf}
      renderItem={renderCard}
      renderScrollComponent={useBottomSheetScrollableCreator()}
      // Pulling down lowers the sheet.
      onRefresh={undefined}
      empty={
        <Placeholder
          title="All quiet here"
          text="Move the map, change the filters, or drop the first pin."
        />
      }
    />
  );
}

const idOf = (post: Post) => post.id;
const renderCard = ({ item }: { item: Post }) => <PostCard post={item} />;
