import type { Post } from '@nestwick/contract';
import { GlobeIcon } from '@/assets/icon/post/GlobeIcon';
import { ask } from '@/stores/dialogs';

export const askToPublish = ({ kind, coarsePublic }: Pick<Post, 'kind' | 'coarsePublic'>) =>
  ask({
    icon: GlobeIcon,
    title: `Make this ${kind} public?`,
    text: `Every watcher will see it at its ${coarsePublic ? 'approximate' : 'exact'} location, and its notes and comments go public too. What people have seen can’t be taken back.`,
    yes: 'Make public',
  });

/** A sighting that nobody has seen yet needs no question. */
export const askToShowExactSpot = async ({ kind }: Post, isNew = false) =>
  (isNew && kind === 'sighting') ||
  ask({
    title: `Show this ${kind}’s exact spot?`,
    text:
      kind === 'nest'
        ? 'Anyone who can see the post could walk right up to it. Nests that people can find get trampled, robbed or abandoned.'
        : 'Anyone who can see the post will know just where the bird was. That can’t be taken back.',
    yes: 'Show exact spot',
    no: 'Keep it approximate',
    destructive: true,
  });
