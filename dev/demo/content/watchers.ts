import { LIMITS } from '@nestwick/contract';
import { AT_LIMIT_ACCOUNT, FREE_ACCOUNT, MODERATOR_ACCOUNT, PREMIUM_ACCOUNT } from '../accounts';
import type { Handle } from '../drawings/portraits';
import type { AreaName } from './areas';

export interface Account {
  subject: string;
  displayName: string;
  bio: string;
}

export interface Watcher extends Account {
  portrait: Handle;
  /** How many posts they have made in each area. */
  journal: [AreaName, number][];
}

export const maya: Watcher = {
  ...FREE_ACCOUNT,
  portrait: 'maya',
  bio: 'One Painted Bunting three springs ago, and now I own two pairs of binoculars. On the greenbelt most weekends.',
  journal: [
    ['austin', 24],
    ['gulf', 3],
  ],
};

const walt: Watcher = {
  ...AT_LIMIT_ACCOUNT,
  portrait: 'walt',
  bio: 'Retired surveyor. I look after a trail of bluebird boxes and write everything down.',
  journal: [['austin', LIMITS.freePosts]],
};

export const ines: Watcher = {
  ...PREMIUM_ACCOUNT,
  portrait: 'ines',
  bio: 'Field biologist and sound recordist. Warbler surveys in spring, anything with feathers the rest of the year.',
  journal: [
    ['austin', 48],
    ['gulf', 5],
    ['rockies', 4],
  ],
};

export const ruth: Watcher = {
  ...MODERATOR_ACCOUNT,
  portrait: 'ruth',
  bio: 'I lead the Saturday beginners’ walk. The bird comes first and the picture second.',
  journal: [
    ['austin', 20],
    ['midwest', 4],
  ],
};

export const arjun: Watcher = {
  subject: 'demo-arjun',
  displayName: 'Arjun Mehta',
  portrait: 'arjun',
  bio: 'Birding Austin by bicycle. First year, many questions.',
  journal: [['austin', 22]],
};

const june: Watcher = {
  subject: 'demo-june',
  displayName: 'June Park',
  portrait: 'june',
  bio: 'Sketchbook birder in San Francisco. Hummingbirds run my balcony.',
  journal: [['southwest', 22]],
};

const caleb: Watcher = {
  subject: 'demo-caleb',
  displayName: 'Caleb Whitfield',
  portrait: 'caleb',
  bio: 'Atlanta science teacher. Mountains in spring, salt marsh whenever I can get there.',
  journal: [['southeast', 20]],
};

const noor: Watcher = {
  subject: 'demo-noor',
  displayName: 'Noor Haddad',
  portrait: 'noor',
  bio: 'Raptor monitor on the Front Range. Will drive six hours for a good marsh.',
  journal: [['rockies', 16]],
};

const theo: Watcher = {
  subject: 'demo-theo',
  displayName: 'Theo Marchetti',
  portrait: 'theo',
  bio: 'Brooklyn. If a train or a ferry goes there, I have birded it.',
  journal: [['northeast', 22]],
};

const hana: Watcher = {
  subject: 'demo-hana',
  displayName: 'Hana Sato',
  portrait: 'hana',
  bio: 'Ferry deckhand between Puget Sound and Alaska. Owns a waterproof notebook.',
  journal: [
    ['northwest', 12],
    ['alaska', 6],
  ],
};

const anders: Watcher = {
  subject: 'demo-anders',
  displayName: 'Anders Holm',
  portrait: 'anders',
  bio: 'Minneapolis carpenter. I build Wood Duck boxes from the offcuts.',
  journal: [['midwest', 18]],
};

const odette: Watcher = {
  subject: 'demo-odette',
  displayName: 'Odette Broussard',
  portrait: 'odette',
  bio: 'Forty years of Gulf Coast springs, and I still can’t sleep before a north wind.',
  journal: [['gulf', 15]],
};

export const WATCHERS = [
  maya,
  walt,
  ines,
  ruth,
  arjun,
  june,
  caleb,
  noor,
  theo,
  hana,
  anders,
  odette,
];

/** Gives the moderator something to do. */
export const SPAMMER: Account = {
  subject: 'demo-spammer',
  displayName: 'Optics Outlet Deals',
  bio: 'Scopes and binoculars at 80% off!!! This week only. Ask for the catalog.',
};

type Request = [requester: Watcher, addressee: Watcher];

const asks = (requester: Watcher, ...addressees: Watcher[]) =>
  addressees.map((addressee): Request => [requester, addressee]);

export const BONDS = [
  ...asks(maya, ines, ruth, walt, june),
  ...asks(walt, ruth, ines, anders, odette),
  ...asks(ines, ruth, noor, caleb, odette, hana),
  ...asks(ruth, arjun, anders, theo),
  ...asks(hana, june, noor),
  ...asks(caleb, theo, odette),
];

export const PENDING_BONDS = [
  ...asks(arjun, maya, walt, ines),
  ...asks(theo, maya),
  ...asks(maya, hana),
  ...asks(noor, ruth),
];

export const areBonded = (one: Watcher, other: Watcher) =>
  one !== other && BONDS.some((pair) => pair.includes(one) && pair.includes(other));
