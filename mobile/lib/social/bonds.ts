import type { BondAction, BondLists, PublicProfile } from '@nestwick/contract';
import { queryOptions } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit/predicate';
import { RingsIcon } from '@/assets/icon/tab/RingsIcon';
import { createBond, listBonds, stepBond } from '@/services/api/bonds';
import { ask } from '@/stores/dialogs';
import { useSession } from '@/stores/session';
import { dropCachedPosts, refetchPosts } from '../cache/postCache';
import { KEPT_OFFLINE, queryClient } from '../cache/queryClient';
import { forgetPostsOf, refreshBonds, socialKeys } from './cache';

const bondedIds = (lists?: BondLists) => new Set(lists?.bonded.map(({ profile }) => profile.id));

/** The other watcher, or another device, can make or end a bond, so each reply is checked. */
async function fetchBonds(signal: AbortSignal) {
  const lists = await listBonds(signal);
  const known = queryClient.getQueryData<BondLists>(socialKeys.bonds);
  const [before, now] = [bondedIds(known), bondedIds(lists)];
  const { accountId } = useSession.getState();

  dropCachedPosts(
    ({ ownerId, visibility }) =>
      ownerId !== accountId && !now.has(ownerId) && (visibility === 'bonds' || before.has(ownerId)),
  );
  if (known && !isEqual(before, now)) void refetchPosts();
  return lists;
}

export const BONDS_QUERY = queryOptions({
  queryKey: socialKeys.bonds,
  queryFn: ({ signal }) => fetchBonds(signal),
  ...KEPT_OFFLINE,
});

// Here and below, a refusal refreshes too: it usually means that the other watcher acted first.
export const requestBond = (addresseeId: string) => createBond(addresseeId).finally(refreshBonds);

function confirm(action: BondAction, name: string) {
  if (action === 'accept') {
    return ask({
      icon: RingsIcon,
      title: `Bond with ${name}?`,
      text: 'They will see your bonds-only posts and their locations, and you will see theirs.',
      yes: 'Accept',
      no: 'Not now',
    });
  }
  if (action === 'remove') {
    return ask({
      title: `Remove your bond with ${name}?`,
      text: 'While you are bonded, they see your bonds-only posts and their locations. Removing the bond ends that for you both.',
      yes: 'Remove bond',
      no: 'Keep bond',
      destructive: true,
    });
  }
  return true;
}

/** Asks first where the step changes who sees what. */
export async function changeBond(bondId: string, other: PublicProfile, action: BondAction) {
  if (!(await confirm(action, other.displayName))) return;
  try {
    await stepBond(bondId, action);
    if (action === 'remove') forgetPostsOf(other.id);
  } finally {
    await refreshBonds();
  }
}
