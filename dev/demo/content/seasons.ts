import type { PostKind } from '@nestwick/contract';
import type { DemoSpecies } from '../drawings/plates';

export type Region = 'south' | 'north' | 'west' | 'mountain' | 'alaska';

type Months = [first: number, last: number];
const ALL_YEAR: Months = [1, 12];

interface Calendar extends Partial<Record<Region, { sighting: Months; nest?: Months }>> {
  species: DemoSpecies;
}

/** When each bird is present, and when it has eggs, by banding code. Model-labelled. */
export const CALENDARS = {
  AMRO: {
    species: 'American Robin',
    south: { sighting: [11, 3] },
    north: { sighting: ALL_YEAR, nest: [5, 6] },
    west: { sighting: ALL_YEAR, nest: [4, 6] },
    mountain: { sighting: ALL_YEAR, nest: [5, 6] },
    alaska: { sighting: [5, 9], nest: [6, 6] },
  },
  ANHU: { species: "Anna's Hummingbird", west: { sighting: ALL_YEAR, nest: [1, 4] } },
  BAEA: {
    species: 'Bald Eagle',
    south: { sighting: [10, 4], nest: [12, 1] },
    north: { sighting: ALL_YEAR, nest: [3, 3] },
    west: { sighting: ALL_YEAR, nest: [3, 4] },
    mountain: { sighting: [11, 3] },
    alaska: { sighting: ALL_YEAR, nest: [5, 5] },
  },
  BLJA: {
    species: 'Blue Jay',
    south: { sighting: ALL_YEAR, nest: [4, 6] },
    north: { sighting: ALL_YEAR, nest: [5, 6] },
  },
  CARW: {
    species: 'Carolina Wren',
    south: { sighting: ALL_YEAR, nest: [3, 7] },
    north: { sighting: ALL_YEAR, nest: [5, 7] },
  },
  CEDW: {
    species: 'Cedar Waxwing',
    south: { sighting: [12, 4] },
    north: { sighting: [5, 11], nest: [6, 8] },
    west: { sighting: [9, 5] },
    mountain: { sighting: [6, 10], nest: [7, 8] },
  },
  EABL: {
    species: 'Eastern Bluebird',
    south: { sighting: ALL_YEAR, nest: [3, 7] },
    north: { sighting: [3, 10], nest: [5, 7] },
  },
  GBHE: {
    species: 'Great Blue Heron',
    south: { sighting: ALL_YEAR, nest: [2, 4] },
    north: { sighting: [4, 10], nest: [4, 5] },
    west: { sighting: ALL_YEAR, nest: [3, 4] },
    mountain: { sighting: [4, 10] },
    alaska: { sighting: ALL_YEAR },
  },
  GCWA: { species: 'Golden-cheeked Warbler', south: { sighting: [4, 6], nest: [4, 5] } },
  GHOW: {
    species: 'Great Horned Owl',
    south: { sighting: ALL_YEAR, nest: [1, 2] },
    north: { sighting: ALL_YEAR, nest: [2, 3] },
    west: { sighting: ALL_YEAR, nest: [2, 3] },
    mountain: { sighting: ALL_YEAR, nest: [3, 3] },
    alaska: { sighting: ALL_YEAR },
  },
  KILL: {
    species: 'Killdeer',
    south: { sighting: ALL_YEAR, nest: [3, 6] },
    north: { sighting: [3, 10], nest: [4, 6] },
    west: { sighting: ALL_YEAR, nest: [4, 6] },
    mountain: { sighting: [4, 10], nest: [5, 6] },
  },
  NOCA: {
    species: 'Northern Cardinal',
    south: { sighting: ALL_YEAR, nest: [4, 7] },
    north: { sighting: ALL_YEAR, nest: [5, 7] },
  },
  PABU: { species: 'Painted Bunting', south: { sighting: [5, 8], nest: [5, 7] } },
  WODU: {
    species: 'Wood Duck',
    south: { sighting: [10, 5], nest: [3, 5] },
    north: { sighting: [3, 6], nest: [4, 5] },
    west: { sighting: [10, 5], nest: [4, 5] },
  },
} satisfies Record<string, Calendar>;

export type BandingCode = keyof typeof CALENDARS;

export function isInSeason(bird: BandingCode, kind: PostKind, region: Region, month: number) {
  const calendar: Calendar = CALENDARS[bird];
  const months = calendar[region]?.[kind];
  if (!months) return false;
  const [first, last] = months;
  return first <= last ? month >= first && month <= last : month >= first || month <= last;
}
