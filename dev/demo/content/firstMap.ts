import type { PostKind, Visibility } from '@nestwick/contract';
import type { BandingCode } from './seasons';
import { arjun, ines, maya, ruth, type Watcher } from './watchers';

type Pin = [
  owner: Watcher,
  bird: BandingCode,
  kind: PostKind,
  visibility: Visibility,
  site: string,
  lat: number,
  lng: number,
];

/** Around the stand-in position, far enough apart that the first map shows pictures, not counts. */
export const FIRST_MAP: Pin[] = [
  [ines, 'NOCA', 'sighting', 'public', 'Zilker Nature Preserve', 30.27153, -97.77712],
  [maya, 'WODU', 'sighting', 'public', 'Lou Neff Point', 30.26718, -97.76164],
  [ruth, 'CEDW', 'sighting', 'public', 'Zilker neighborhood', 30.25342, -97.77236],
  [arjun, 'GBHE', 'sighting', 'public', 'Red Bud Isle', 30.29118, -97.78705],
  [ruth, 'GHOW', 'sighting', 'public', 'Pease Park', 30.28436, -97.75248],
  [maya, 'BLJA', 'sighting', 'public', 'Reed Park', 30.30127, -97.76983],
  [arjun, 'CARW', 'sighting', 'public', 'West Bouldin Creek', 30.25461, -97.75907],
  [ruth, 'KILL', 'sighting', 'public', 'Lions golf course', 30.28574, -97.77531],
  [arjun, 'AMRO', 'sighting', 'public', 'Barton Hills', 30.24012, -97.78644],
  [ines, 'PABU', 'sighting', 'public', 'Campbell’s Hole', 30.25689, -97.78622],
  [ines, 'GCWA', 'sighting', 'public', 'Barton Creek Greenbelt', 30.24673, -97.80018],
  [ruth, 'EABL', 'nest', 'public', 'West Lake Hills', 30.28235, -97.80142],
  [maya, 'NOCA', 'nest', 'public', 'Rollingwood', 30.27316, -97.78857],
  [ruth, 'CARW', 'nest', 'bonds', 'Stacy Park', 30.24688, -97.74476],
  [ines, 'BLJA', 'nest', 'bonds', 'Wooldridge Square', 30.27241, -97.74563],
];

/** The first of them also has the clip. */
export const CLIP_NOTE =
  'Sound on for this one: three long down-slurs, then the quick run. He has used the same juniper all week.';
