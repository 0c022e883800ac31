import type { Comment, Mute, PublicProfile } from '@nestwick/contract';
import { SilenceIcon } from '@/assets/icon/settings/SilenceIcon';
import { createMute, deleteMute } from '@/services/api/mutes';
import { ask } from '@/stores/dialogs';
import { refetchPosts } from '../cache/postCache';
import { queryClient } from '../cache/queryClient';
import { toast } from '../toast';
import { BONDS_QUERY, changeBond } from './bonds';
import { dropFromPages, forgetPostsOf, refresh, socialKeys } from './cache';

const WHAT_MUTING_DOES =
  'You won’t see their posts or comments, and they aren’t told. Others still see their comments on your posts, so delete any that should go first.';
const WHAT_A_BOND_KEEPS =
  'You stay bonded, so they will still see your bonds-only posts and their locations.';

/** Asks first. After `onMuted`, it offers to remove a bond with this watcher. */
export async function muteWatcher(watcher: PublicProfile, onMuted?: () => void) {
  const { bonded } = await queryClient.ensureQueryData(BONDS_QUERY);
  const bond = bonded.find(({ profile }) => profile.id === watcher.id);
  const agreed = await ask({
    icon: SilenceIcon,
    title: `Mute ${watcher.displayName}?`,
    text: bond ? `${WHAT_MUTING_DOES}\n\n${WHAT_A_BOND_KEEPS}` : WHAT_MUTING_DOES,
    yes: 'Mute',
  });
  if (!agreed) return;

  await createMute(watcher.id);
  onMuted?.();
  forgetPostsOf(watcher.id);
  dropFromPages<Comment>(socialKeys.comments(), ({ authorId }) => authorId === watcher.id);
  void refresh(socialKeys.mutes, socialKeys.watchers());
  toast(`${watcher.displayName} is muted`);
  if (bond) await changeBond(bond.id, watcher, 'remove');
}

export async function unmuteWatcher({ id, displayName }: PublicProfile) {
  await deleteMute(id);
  dropFromPages<Mute>(socialKeys.mutes, ({ mutedId }) => mutedId === id);
  void refetchPosts();
  toast(`${displayName} is no longer muted`);
  await refresh(socialKeys.comments(), socialKeys.watchers());
}
