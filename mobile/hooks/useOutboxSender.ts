import { compact } from 'es-toolkit/array';
import { throttle } from 'es-toolkit/function';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import {
  cacheOwnPost,
  dropCachedPosts,
  refetchPosts,
  restartJournalFetch,
} from '@/lib/cache/postCache';
import { queryClient } from '@/lib/cache/queryClient';
import { startSender } from '@/lib/outbox/sender';
import { submitDraft } from '@/lib/posts/editing';
import { ensurePremium } from '@/lib/premium/ensurePremium';
import { refreshEntitlement } from '@/lib/premium/refreshEntitlement';
import { PROFILE_QUERY } from '@/lib/session/profile';
import { doWithout } from '@/lib/storage/shelf';
import { removeUnusedFiles } from '@/lib/storage/unusedFiles';
import { toastError } from '@/lib/toast';
import { onBackOnline } from '@/stores/connection';
import { awaitsPremium, type Refusal, useDrafts } from '@/stores/drafts';
import { type Queued, useOutbox } from '@/stores/outbox';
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

/** The small previews stay until the next launch, since a screen may still show them. */
function freeSentFiles(outbox: Record<string, Queued>, before: Record<string, Queued>) {
  const finished = Object.values(before).filter(({ base }) => !outbox[base.id]);
  const files = compact(
    finished.flatMap(({ changes }) => [changes.photo?.file, changes.video?.file]),
  );
  if (files.length > 0) removeUnusedFiles(files).catch(doWithout);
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
        void restartJournalFetch();
        refresh();
      },
      onDeleted(id) {
        dropCachedPosts((post) => post.id === id);
        void restartJournalFetch();
        refresh();
      },
      onRefused(refusal, draftId) {
        refresh();
        explain(refusal, draftId).catch(toastError);
      },
      recheckPremium: refreshEntitlement,
    });
    const stopFreeing = useOutbox.subscribe(freeSentFiles);
    const stopWatchingConnection = onBackOnline(sender.retryNow);
    const foreground = AppState.addEventListener(
      'change',
      (state) => state === 'active' && sender.retryNow(),
    );

    return () => {
      sender.stop();
      refresh.cancel();
      stopFreeing();
      stopWatchingConnection();
      foreground.remove();
    };
  }, []);
}
