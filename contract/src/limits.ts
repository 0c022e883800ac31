const MEGABYTE = 1024 * 1024;

/** Text lengths count characters, after trimming. */
export const LIMITS = {
  displayNameMin: 2,
  displayName: 40,
  bio: 280,
  species: 80,
  notes: 2000,
  comment: 1000,
  reportNote: 500,
  supportMessage: 4000,
  searchText: 200,
  freePosts: 50,
  photoBytes: 10 * MEGABYTE,
  photoPixels: 65_000_000,
  videoBytes: 60 * MEGABYTE,
  videoSeconds: 30,
  pageSize: 20,
  largestPage: 200,
  mapMarkers: 300,
  daysAfterDecline: 7,
  reportersToHide: 3,
  clockSkewMs: 10 * 60_000,
} as const;

export const inMegabytes = (bytes: number) => Math.round(bytes / MEGABYTE);

export const DAY_MS = 24 * 60 * 60_000;
