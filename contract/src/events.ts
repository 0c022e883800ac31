interface BondEvent {
  bondId: string;
  /** The other watcher. */
  profileId: string;
}

/**
 * Events carry ids alone: the app fetches the rest, through the visibility rule. A client connects
 * over WebSocket with `auth: { token }`.
 */
export interface RealtimeEvents {
  'bond:request': (event: BondEvent) => void;
  'bond:accepted': (event: BondEvent) => void;
  /** A request was cancelled or a bond removed. It only keeps the app's cache true: nothing shows. */
  'bond:ended': (event: BondEvent) => void;
  'comment:new': (event: { postId: string; commentId: string }) => void;
  'post:hidden': (event: { postId: string }) => void;
}
