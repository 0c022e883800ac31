import type { Profile } from '@nestwick/contract';
import { hasCode } from '@/services/api/apiError';
import { startSession } from '@/services/api/session';
import { services } from '@/services/services';
import { onBackOnline } from '@/stores/connection';
import { dropDraftsAlreadyQueued, openDrafts } from '@/stores/drafts';
import { openOutbox } from '@/stores/outbox';
import { useSession } from '@/stores/session';
import { openDeviceCache } from '../cache/deviceCache';
import { openAccountStores } from '../storage/accountStore';
import { clearCacheShelves } from '../storage/shelf';
import {
  endRetiredSessions,
  keepCredentials,
  loadCredentials,
  retireCredentials,
  type SignedIn,
} from './credentials';
import { acceptProfile, refreshProfile, storedProfile } from './profile';

const openDeviceData = (accountId: string | null) =>
  Promise.all(
    [openOutbox, openDrafts, openAccountStores, openDeviceCache].map((open) => open(accountId)),
  );

async function openAccount({ token, accountId }: SignedIn) {
  await openDeviceData(accountId);
  await dropDraftsAlreadyQueued();
  useSession.setState({ token, accountId, expired: false, wasSignedIn: true });
}

function enter(profile: Profile | null) {
  if (profile) acceptProfile(profile);
  else useSession.setState({ phase: 'onboarding', profile: null });
}

/** At launch. A watcher who was signed in gets in with no network. */
export async function resumeSession() {
  // A keystore restored from another phone's backup can't be read; signing in replaces it.
  const signedIn = await loadCredentials().catch(() => null);
  void endRetiredSessions();
  if (!signedIn) return useSession.setState({ phase: 'signedOut' });

  const [profile] = await Promise.all([storedProfile(signedIn.accountId), openAccount(signedIn)]);
  if (profile) return enter(profile);
  await refreshProfile().catch((error: unknown) =>
    hasCode(error, 'profile_required')
      ? enter(null)
      : useSession.setState({ phase: 'signedOut', token: null, accountId: null }),
  );
}

export async function signIn() {
  const identity = await services().signIn.request();
  if (!identity) return;
  const { profile, ...signedIn } = await startSession(identity);
  await keepCredentials(signedIn);
  await openAccount(signedIn);
  enter(profile);
}

/** Signs out with no question. Queued posts and drafts stay on the device for this account. */
export async function closeAccount() {
  useSession.setState({ phase: 'signedOut', token: null, accountId: null });
  await Promise.all([retireCredentials(), openDeviceData(null)]);
  await clearCacheShelves();
  void endRetiredSessions();
  await services().signIn.forget();
}

useSession.subscribe((now, before) => now.expired && !before.expired && closeAccount());
onBackOnline(endRetiredSessions);
