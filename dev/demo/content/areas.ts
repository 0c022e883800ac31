import type { BandingCode, Region } from './seasons';

const habitat = (...birds: BandingCode[]) => birds;

const GARDEN = habitat('NOCA', 'BLJA', 'CARW', 'CEDW', 'AMRO');
const WOODS = habitat('NOCA', 'BLJA', 'CARW', 'CEDW', 'GHOW');
const RIVERSIDE = habitat('WODU', 'GBHE', 'CEDW', 'NOCA');
const BRUSH = habitat('PABU', 'NOCA', 'CARW');
const CANYON = habitat('GCWA', 'PABU', 'CARW', 'AMRO');
const PRAIRIE = habitat('PABU', 'EABL', 'KILL', 'GHOW');
const FIELDS = habitat('EABL', 'AMRO', 'BLJA', 'NOCA');
const MARSH = habitat('BAEA', 'GBHE', 'WODU', 'KILL');
const SHORE = habitat('KILL', 'GBHE');
const BASIN = habitat('BAEA', 'GBHE', 'KILL', 'GHOW');
const COTTONWOODS = habitat('AMRO', 'CEDW', 'GHOW', 'BAEA');
const COAST_GARDEN = habitat('ANHU', 'AMRO', 'CEDW', 'GHOW');
const OASIS = habitat('ANHU', 'KILL', 'GHOW');
const INLET = habitat('BAEA', 'GBHE', 'AMRO');
const TAIGA = habitat('BAEA', 'AMRO', 'GHOW');

type Site = [name: string, lat: number, lng: number, birds: BandingCode[]];

/** Real birding places, and which of the drawn birds live there. Model-labelled. */
export const AREAS = {
  austin: {
    region: 'south',
    sites: [
      ['Seiders Springs', 30.305, -97.749, GARDEN],
      ['South Austin Park', 30.24, -97.769, GARDEN],
      ['Twin Falls', 30.25, -97.816, CANYON],
      ['Bright Leaf Preserve', 30.33, -97.77, WOODS],
      ['Holly Shores', 30.249, -97.724, RIVERSIDE],
      ['Bull Creek', 30.368, -97.785, RIVERSIDE],
      ['Mills Pond', 30.451, -97.677, RIVERSIDE],
      ['Walnut Creek Park', 30.401, -97.685, WOODS],
      ['Mary Moore Searight Park', 30.16, -97.808, BRUSH],
      ['Brushy Creek', 30.508, -97.775, BRUSH],
      ['Wildflower Center', 30.185, -97.873, PRAIRIE],
      ['Dick Nichols Park', 30.212, -97.856, GARDEN],
      ['Blunn Creek Preserve', 30.233, -97.746, WOODS],
      ['Garrison Park', 30.212, -97.799, GARDEN],
      ['Roy G. Guerrero Park', 30.245, -97.702, PRAIRIE],
      ['Mueller Greenway', 30.2885, -97.707, SHORE],
      ['Camp Mabry', 30.32, -97.764, PRAIRIE],
      ['Wild Basin', 30.3103, -97.8232, CANYON],
      ['Hornsby Bend', 30.22, -97.648, PRAIRIE],
      ['McKinney Falls', 30.185, -97.722, PRAIRIE],
      ['Commons Ford Ranch', 30.337, -97.893, PRAIRIE],
      ['Turkey Creek Trail', 30.335, -97.839, CANYON],
      ['St. Edward’s Park', 30.406, -97.791, CANYON],
      ['Warbler Vista', 30.506, -97.98, CANYON],
      ['Canyon of the Eagles', 30.886, -98.433, MARSH],
      ['Bastrop State Park', 30.11, -97.287, FIELDS],
    ],
  },
  gulf: {
    region: 'south',
    sites: [
      ['Brazos Bend State Park', 29.374, -95.622, MARSH],
      ['Lake Martin', 30.215, -91.905, RIVERSIDE],
      ['Couturie Forest', 30.004, -90.094, WOODS],
      ['Sabine Woods', 29.699, -93.949, BRUSH],
      ['Lost Maples', 29.816, -99.571, CANYON],
      ['Hagerman refuge', 33.738, -96.753, PRAIRIE],
      ['Wichita Mountains', 34.731, -98.684, PRAIRIE],
      ['Noxubee refuge', 33.272, -88.786, MARSH],
    ],
  },
  southeast: {
    region: 'south',
    sites: [
      ['Kennesaw Mountain', 33.98, -84.579, WOODS],
      ['Piedmont Park', 33.787, -84.373, GARDEN],
      ['Harris Neck refuge', 31.63, -81.277, PRAIRIE],
      ['Huntington Beach State Park', 33.509, -79.063, BRUSH],
      ['St. Marks refuge', 30.151, -84.147, MARSH],
      ['Circle B Bar Reserve', 27.995, -81.865, MARSH],
      ['Cades Cove', 35.596, -83.82, FIELDS],
      ['Radnor Lake', 36.062, -86.806, RIVERSIDE],
    ],
  },
  northeast: {
    region: 'north',
    sites: [
      ['The Ramble, Central Park', 40.7778, -73.9697, GARDEN],
      ['Prospect Park', 40.66, -73.969, GARDEN],
      ['Cape May Point', 38.935, -74.957, GARDEN],
      ['Mount Auburn Cemetery', 42.371, -71.145, WOODS],
      ['Sapsucker Woods', 42.478, -76.451, RIVERSIDE],
      ['Great Swamp refuge', 40.712, -74.492, FIELDS],
      ['Blackwater refuge', 38.444, -76.119, MARSH],
      ['Moosehorn refuge', 45.114, -67.281, MARSH],
    ],
  },
  midwest: {
    region: 'north',
    sites: [
      ['Wood Lake Nature Center', 44.878, -93.292, RIVERSIDE],
      ['Sherburne refuge', 45.48, -93.7, MARSH],
      ['Horicon Marsh', 43.615, -88.674, MARSH],
      ['UW Arboretum', 43.041, -89.429, FIELDS],
      ['Morton Arboretum', 41.816, -88.06, FIELDS],
      ['Magee Marsh', 41.627, -83.19, MARSH],
      ['Loess Bluffs refuge', 40.069, -95.235, MARSH],
      ['Tower Grove Park', 38.606, -90.256, WOODS],
    ],
  },
  rockies: {
    region: 'mountain',
    sites: [
      ['Barr Lake', 39.938, -104.752, BASIN],
      ['Chatfield State Park', 39.52, -105.08, COTTONWOODS],
      ['Bear River refuge', 41.48, -112.26, BASIN],
      ['Bosque del Apache', 33.804, -106.885, BASIN],
      ['Schwabacher Landing', 43.712, -110.671, COTTONWOODS],
      ['Lee Metcalf refuge', 46.556, -114.078, COTTONWOODS],
      ['Malheur refuge', 43.265, -118.844, BASIN],
    ],
  },
  southwest: {
    region: 'west',
    sites: [
      ['Golden Gate Park', 37.768, -122.473, COAST_GARDEN],
      ['Tilden Nature Area', 37.91, -122.265, COAST_GARDEN],
      ['Bolinas Lagoon', 37.93, -122.681, SHORE],
      ['Elkhorn Slough', 36.818, -121.733, SHORE],
      ['Bolsa Chica', 33.7, -118.043, SHORE],
      ['Balboa Park', 32.733, -117.148, COAST_GARDEN],
      ['Sweetwater Wetlands', 32.279, -111.022, OASIS],
    ],
  },
  northwest: {
    region: 'west',
    sites: [
      ['Discovery Park', 47.661, -122.416, COAST_GARDEN],
      ['Union Bay Natural Area', 47.656, -122.293, MARSH],
      ['Nisqually refuge', 47.074, -122.712, MARSH],
      ['Mount Tabor Park', 45.512, -122.594, COAST_GARDEN],
    ],
  },
  alaska: {
    region: 'alaska',
    sites: [
      ['Mendenhall Wetlands', 58.357, -134.598, INLET],
      ['Sitka’s Totem Trail', 57.046, -135.314, INLET],
      ['Potter Marsh', 61.075, -149.826, TAIGA],
    ],
  },
} satisfies Record<string, { region: Region; sites: Site[] }>;

export type AreaName = keyof typeof AREAS;
