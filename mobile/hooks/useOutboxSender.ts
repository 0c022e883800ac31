import { throttle } from 'es-toolkit/function';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { cacheOwnPost, dropCachedPosts, refetchPosts } from '@/lib/cache/postCache';
import { queryClient } from '@/lib/cache/queryClient';
import { startSender } from '@/lib/outbox/sender';
import { submitDraft } from '@/lib/posts/editing';
import { ensurePremium } from '@/lib/premium/ensurePremium';
import { refreshEntitlement } from '@/lib/premium/refreshEntitlement';
import { PROFILE_QUERY } from '@/lib/session/profile';
import { toastError } from '@/lib/toast';
import { onBackOnline } from '@/stores/connection';
import { awaitsPremium, type Refusal, useDrafts } from '@/stores/drafts';
import { useMe } from '@/stores/session';

const REFRESH_EVERY_MS = 1000;

async function explain({ code, message, field }: Refusal, draftId: string | null) {
  if (code !== 'premium_required')
    return toastError(
      draftId ? `Not uploaded, and kept as a draft in My Nests. ${message}` : message,
    );
  if (await ensurePremium(field === 'videoKey' ? 'video' : 'limit')) sendWhatAwaitedPremium();
}

function sendWhatAwaitedPremium() {
  for (const draft of Object.values(useDrafts.getState()).filter(awaitsPremium))
    submitDraft(draft).catch(toastError);
}

/** Sends the upload queue for as long as a watcher is signed in. */
export function useOutboxSender() {
  const { isPremium } = useMe();
  useEffect(() => {
    if (isPremium) sendWhatAwaitedPremium();
  }, [isPremium]);

  useEffect(() => {
    const refresh = throttle(() => {
      void refetchPosts();
      void queryClient.invalidateQueries({ queryKey: PROFILE_QUERY.queryKey });
    }, REFRESH_EVERY_MS);

    const sender = startSender({
      onSaved(post) {
        cacheOwnPost(post);
        refresh();
      },
      onDeleted(id) {
        dropCachedPosts((post) => post.id === id);
        refresh();
      },
      onRefused(refusal, draftId) {
        refresh();
        explain(refusal, draftId).catch(toastError);
      },
      recheckPremium: refreshEntitlement,
    });
    const stopWatchingConnection = onBackOnline(sender.retryNow);
    const foreground = AppState.addEventListener(
      'change',
      (state) => state === 'active' && sender.retryNow(),
    );

    return () => {
      sender.stop();
      refresh.cancel();
      stopWatchingConnection();
      foreground.remove();
    };
  }, []);
}
