import { LIMITS, type Profile, REFUSALS } from '@nestwick/contract';
import { type Queued, useOutbox } from '@/stores/outbox';
import { currentProfile } from '@/stores/session';
import { JOURNAL_KEY, type PostPages } from '../cache/postCache';
import { itemsOf, queryClient } from '../cache/queryClient';
import { ensurePremium } from '../premium/ensurePremium';
import { toastError } from '../toast';

/** Active posts once the queue has gone out. A whole journal is more current than the profile. */
export function countPosts(
  { postCount }: Profile,
  journal: PostPages | undefined,
  outbox: Record<string, Queued>,
) {
  const known = new Set(
    itemsOf(journal).flatMap(({ id, status }) => (status === 'active' ? id : [])),
  );
  let count = journal?.pages.at(-1)?.nextCursor === null ? known.size : postCount;
  for (const { action, onServer, base } of Object.values(outbox)) {
    if (action === 'delete' && known.has(base.id)) count--;
    if (action === 'save' && onServer !== 'yes' && !known.has(base.id)) count++;
  }
  return count;
}

/** Says why not, to a suspended watcher. */
export function mayWrite() {
  const active = currentProfile().status === 'active';
  if (!active) toastError(REFUSALS.suspended.message);
  return active;
}

/** Opens the paywall for a free journal that is full. */
export async function mayAddPost() {
  if (currentProfile().isPremium) return mayWrite();
  const count = countPosts(
    currentProfile(),
    queryClient.getQueryData(JOURNAL_KEY),
    useOutbox.getState(),
  );
  return mayWrite() && (count < LIMITS.freePosts || ensurePremium('limit'));
}
