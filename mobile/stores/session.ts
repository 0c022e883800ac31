import type { Profile } from '@nestwick/contract';
import { create } from 'zustand';

interface SessionState {
  phase: 'starting' | 'signedOut' | 'onboarding' | 'member';
  token: string | null;
  accountId: string | null;
  /** Outlasts a sign-out, for the screens that are still closing. */
  profile: Profile | null;
  /** The server has answered 401 to this session. */
  expired: boolean;
  /** Since this launch, so that Intro is not shown again. */
  wasSignedIn: boolean;
}

export const useSession = create<SessionState>(() => ({
  phase: 'starting',
  token: null,
  accountId: null,
  profile: null,
  expired: false,
  wasSignedIn: false,
}));

function profileIn({ profile }: SessionState) {
  if (!profile) throw new Error('Nobody is signed in.');
  return profile;
}

/** The signed-in watcher, on the screens that follow onboarding. */
export const useMe = () => useSession(profileIn);

export const currentProfile = () => profileIn(useSession.getState());
