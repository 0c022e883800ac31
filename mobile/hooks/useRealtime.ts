import { useEffect } from 'react';
import { patchCachedPost, refetchPosts } from '@/lib/cache/postCache';
import { PROFILE_QUERY } from '@/lib/session/profile';
import { refresh, refreshBonds, socialKeys } from '@/lib/social/cache';
import { toastError } from '@/lib/toast';
import { getPost } from '@/services/api/posts';
import { connectRealtime, type RealtimeListener } from '@/services/api/realtime';
import { useSession } from '@/stores/session';
import { useIsSuspended } from './useIsSuspended';

const listener: RealtimeListener = {
  events: {
    'bond:request': refreshBonds,
    'bond:accepted': refreshBonds,
    'bond:ended': refreshBonds,
    'comment:new': ({ postId }) => {
      void refresh(socialKeys.comments(postId));
      void getPost(postId).then(
        ({ commentCount }) => patchCachedPost(postId, { commentCount }),
        refetchPosts,
      );
    },
    'post:hidden': ({ postId }) => {
      patchCachedPost(postId, { status: 'hidden' });
      void refresh(PROFILE_QUERY.queryKey);
      toastError('One of your posts was hidden by moderation.');
    },
  },
  onConnect(afterGap) {
    void refresh(socialKeys.all);
    if (afterGap) void refetchPosts();
  },
  onTurnedAway: () => void refresh(PROFILE_QUERY.queryKey),
};

/** Keeps the cache in step with what other watchers do. */
export function useRealtime() {
  const token = useSession((session) => session.token);
  const suspended = useIsSuspended();
  useEffect(
    () => (token && !suspended ? connectRealtime(token, listener) : undefined),
    [token, suspended],
  );
}
