import type { Profile } from '@nestwick/contract';
import { isEqual } from 'es-toolkit/predicate';
import { getMe } from '@/services/api/me';
import { useSession } from '@/stores/session';
import { doWithout, shelf } from '../storage/shelf';

const profileShelf = (accountId: string) => shelf<Profile>('cache', accountId, 'profile');

export const storedProfile = async (accountId: string) =>
  (await profileShelf(accountId).read()).own;

/** Takes the server's latest word on the signed-in watcher, and keeps it for a start with no signal. */
export function acceptProfile(profile: Profile) {
  const session = useSession.getState();
  if (profile.id !== session.accountId) return;
  if (session.phase === 'member' && isEqual(profile, session.profile)) return;
  useSession.setState({ phase: 'member', profile });
  profileShelf(profile.id).write('own', profile).catch(doWithout);
}

let asked = 0;
let answered = 0;

export async function refreshProfile() {
  const turn = ++asked;
  const profile = await getMe();
  // A late reply must not undo a newer one, such as the one after a purchase.
  if (turn > answered) acceptProfile(profile);
  answered = Math.max(answered, turn);
  return profile;
}

export const PROFILE_QUERY = { queryKey: ['me'], queryFn: refreshProfile };
