// The app's stand-in account chooser bundles this file, so it imports nothing.

export interface TestAccount {
  subject: string;
  displayName: string;
  /** The chooser's second line. */
  role: string;
}

export const FREE_ACCOUNT: TestAccount = {
  subject: 'demo-free',
  displayName: 'Maya Okafor',
  role: 'Free watcher',
};

export const AT_LIMIT_ACCOUNT: TestAccount = {
  subject: 'demo-at-limit',
  displayName: 'Walt Brennan',
  role: 'Free watcher at the 50-post limit',
};

export const PREMIUM_ACCOUNT: TestAccount = {
  subject: 'demo-premium',
  displayName: 'Inés Carrillo',
  role: 'Premium subscriber',
};

export const MODERATOR_ACCOUNT: TestAccount = {
  subject: 'demo-moderator',
  displayName: 'Ruth Lindqvist',
  role: 'Moderator',
};

export const TEST_ACCOUNTS: TestAccount[] = [
  FREE_ACCOUNT,
  AT_LIMIT_ACCOUNT,
  PREMIUM_ACCOUNT,
  MODERATOR_ACCOUNT,
];

/** The stand-in GPS position: Zilker Park in Austin, Texas, amid the demo posts. */
export const DEMO_POSITION = { lat: 30.26698, lng: -97.77297 };
