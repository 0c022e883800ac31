import type { PostKind } from '@nestwick/contract';
import type { DemoSpecies } from '../drawings/plates';

/** A visitor's comment, and what the post's owner answers. */
export type Exchange = [comment: string, reply?: string];

export const ABOUT_ANY: Record<PostKind, Exchange[]> = {
  sighting: [
    [
      'What a look you got. How far off was it?',
      'Closer than I deserved. I sat down and it came to me.',
    ],
    [
      'I walked right past there an hour earlier and saw nothing.',
      'That was me last week. Your turn next.',
    ],
    ['Is the path all right for a stroller?', 'The first half mile is. It gets rough after that.'],
    [
      'Going to try for this one on Saturday. Any tips?',
      'Find a spot with the sun behind you and wait.',
    ],
    ['Lovely light on this one.'],
    ['This made my day.'],
    ['Your notes always make me feel I was there.'],
    ['Adding this place to my list.', 'Do. Bring water and more time than you think.'],
  ],
  nest: [
    [
      'Fingers crossed for them. Will you post when they hatch?',
      'I will, as long as I can see without getting close.',
    ],
    ['How did you ever spot it?', 'I didn’t. I watched the adults until they showed me.'],
    ['Thanks for keeping the exact spot quiet.', 'Always.'],
    ['Beautiful clutch.'],
    ['Is that earlier than last year?', 'By about a week, going by my notes.'],
    ['Hoping the weather holds for them.'],
  ],
};

export const ABOUT_BIRD: Record<DemoSpecies, Exchange> = {
  'Northern Cardinal': [
    'I only just learned that the females sing too.',
    'And often a longer song than his.',
  ],
  'Blue Jay': [
    'Is it true that the feathers aren’t really blue?',
    'Yes. Hold one up to the light and it turns brown.',
  ],
  'Eastern Bluebird': [
    'What size hole do their boxes need?',
    'An inch and a half. Any bigger lets starlings in.',
  ],
  'American Robin': [
    'If these were rare we’d cross the country to see one.',
    'I say so every time.',
  ],
  'Painted Bunting': [
    'I have only ever seen green ones.',
    'Some of those are young males. The colors take two years.',
  ],
  'Golden-cheeked Warbler': [
    'Top of my wish list. How long do they stay?',
    'Most leave in July, and they go quiet well before that.',
  ],
  'Carolina Wren': [
    'Every mystery song I chase turns out to be one of these.',
    'That’s the first rule of birding here.',
  ],
  'Cedar Waxwing': ['They always look airbrushed.', 'Best-dressed bird we have.'],
  Killdeer: [
    'A pair raised four chicks on our school roof.',
    'Cotton balls on stilts. I hope they got down safely.',
  ],
  'Great Blue Heron': [
    'Hard to believe they only weigh five or six pounds.',
    'All legs and feathers.',
  ],
  'Great Horned Owl': [
    'I hear them most weeks and have never seen one.',
    'Scan the bare treetops just after sunset.',
  ],
  'Bald Eagle': [
    'I never saw a single one growing up.',
    'Nor did I. It’s the best comeback story we have.',
  ],
  'Wood Duck': [
    'Do the ducklings really jump out of the tree?',
    'The day after they hatch. They bounce.',
  ],
  "Anna's Hummingbird": [
    'Have you heard the squeak at the bottom of his dive?',
    'Yes! He makes it with his tail feathers.',
  ],
};
