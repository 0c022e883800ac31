import type { Post } from '@nestwick/contract';
import { findPositionsInText } from '@nestwick/contract/places';
import { GlobeIcon } from '@/assets/icon/post/GlobeIcon';
import { ask } from '@/stores/dialogs';

export const isExactPublicNest = ({ kind, visibility, coarsePublic }: Post) =>
  kind === 'nest' && visibility === 'public' && !coarsePublic;

/** Coordinates or a map link in the notes would undo the rounding. */
export const notesGiveSpotAway = ({ visibility, coarsePublic, notes }: Post) =>
  visibility === 'public' && coarsePublic && findPositionsInText(notes).length > 0;

export const SPOT_IN_NOTES = 'Your notes hold coordinates or a map link, which everyone can read.';

export const askToPublish = ({ kind, coarsePublic }: Post) =>
  ask({
    icon: GlobeIcon,
    title: `Make this ${kind} public?`,
    text: `Every watcher will see it at its ${coarsePublic ? 'approximate' : 'exact'} location, and its notes and comments go public too. What people have seen can’t be taken back.`,
    yes: 'Make public',
  });

export const askToShowExactNest = () =>
  ask({
    title: 'Show everyone this nest’s exact spot?',
    text: 'Anyone could walk right up to it. Nests that strangers can find get trampled, robbed or abandoned.',
    yes: 'Show exact spot',
    no: 'Keep it approximate',
    destructive: true,
  });
