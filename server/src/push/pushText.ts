import type { PushType } from './pushSender';

// A lock screen is public, so these name no species, place or comment.
const DEEDS: Record<PushType, string> = {
  'bond:request': 'would like to bond with you.',
  'bond:accepted': 'accepted your bond request.',
  'comment:new': 'commented on your post.',
};

export const isPushType = (event: string): event is PushType => event in DEEDS;

export const pushText = (type: PushType, actorName: string) => `${actorName} ${DEEDS[type]}`;
