import { useLocalSearchParams } from 'expo-router';
import { MissingPost } from '@/components/post/MissingPost';
import { usePost } from '@/hooks/usePost';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { postKeys } from '@/lib/cache/postCache';
import { withChanges } from '@/lib/posts/postEdit';
import { useDrafts } from '@/stores/drafts';
import { PostDetail } from './PostDetail';

export function PostDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { post, queued, query } = usePost(id);
  const refused = useDrafts(({ [id]: draft }) => (draft?.refusal ? draft : undefined));
  useRefetchOnFocus(postKeys.one(id));

  // A new post that the server has just turned down is a draft now, and stays on screen as one.
  const shown = post ?? (refused && withChanges(refused.base, refused.changes));
  return shown ? (
    <PostDetail key={id} post={shown} queued={queued} refused={refused} />
  ) : (
    <MissingPost query={query} />
  );
}
