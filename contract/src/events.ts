/** Events carry ids alone: the app fetches the rest, through the visibility rule. */
export interface RealtimeEvents {
  'bond:request': (event: { bondId: string; profileId: string }) => void;
  'bond:accepted': (event: { bondId: string; profileId: string }) => void;
  'comment:new': (event: { postId: string; commentId: string }) => void;
  'post:hidden': (event: { postId: string }) => void;
}
