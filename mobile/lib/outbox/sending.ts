import type { Post } from '@nestwick/contract';
import type { Refusal } from '@/stores/drafts';

/** How the queue reaches the rest of the app. */
export interface SenderHooks {
  onSaved: (post: Post) => void;
  onDeleted: (postId: string) => void;
  /** `draftId` is null when there was no content to keep. */
  onRefused: (refusal: Refusal, draftId: string | null) => void;
  /** Sends the store's receipt again, and tells whether the watcher has Premium after all. */
  recheckPremium: () => Promise<boolean>;
}

export interface Sending extends SenderHooks {
  /** Aborts at sign-out, so that nothing of one account goes out under another's session. */
  signal: AbortSignal;
}
