export const WHAT_A_BOND_SHARES =
  'Bonded watchers see each other’s bonds-only posts and their locations.';
