export interface SensitiveBird {
  /** As in the species list, which gives its scientific name, code and former names. */
  name: string;
  /** Postal codes. Without them it is sensitive everywhere. */
  states?: string[];
  /** What else birders write for it. A name shared with a common bird counts as the rare one. */
  nicknames?: string[];
}

/** eBird's sensitive species in the US. Its seasonal entries apply all year here. */
export const SENSITIVE_BIRDS: SensitiveBird[] = [
  { name: 'Greater Sage-Grouse', nicknames: ['sage grouse', 'sage hen'] },
  { name: 'Gunnison Sage-Grouse', nicknames: ['Gunnison grouse'] },
  { name: 'Lesser Prairie-Chicken', nicknames: ['prairie chicken'] },
  { name: 'Black Rail' },
  { name: 'Gyrfalcon', nicknames: ['gyr'] },
  { name: 'Great Gray Owl', nicknames: ['great gray', 'gray owl'] },
  { name: 'Spotted Owl' },
  { name: 'Northern Hawk Owl', nicknames: ['hawk owl'] },
  { name: 'Long-eared Owl', nicknames: ['long-eared', 'long-ear owl'] },
  { name: 'Puerto Rican Parrot', nicknames: ['cotorra puertorriqueña'] },
  { name: 'Puaiohi' },
  { name: 'Akohekohe' },
  { name: 'Maui Parrotbill' },

  { name: 'Spruce Grouse', states: ['NY', 'VT'] },
  { name: 'Sharp-tailed Grouse', states: ['WA', 'WI'], nicknames: ['sharptail'] },
  { name: 'Greater Prairie-Chicken', states: ['IL'] },
  { name: 'Yellow-billed Cuckoo', states: ['ID'] },
  { name: 'King Rail', states: ['IL', 'NY', 'PA', 'WI'] },
  {
    name: 'Whooping Crane',
    states: ['GA', 'IN', 'KY', 'LA', 'NE', 'TX', 'WI'],
    nicknames: ['whooper'],
  },
  { name: 'Piping Plover', states: ['WI'] },
  { name: 'Common Loon', states: ['WY'], nicknames: ['loon'] },
  { name: 'Golden Eagle', states: ['ME', 'NY'] },
  { name: 'American Goshawk', states: ['MD', 'NY', 'PA', 'WI'], nicknames: ['goshawk'] },
  { name: 'American Barn Owl', states: ['MD', 'NY', 'PA', 'WI'] },
  { name: 'Northern Pygmy-Owl', states: ['WY'], nicknames: ['pygmy owl'] },
  { name: 'Ferruginous Pygmy-Owl', states: ['AZ', 'CA', 'TX'], nicknames: ['pygmy owl'] },
  { name: 'Elf Owl', states: ['CA'] },
  { name: 'Burrowing Owl', states: ['MN'] },
  {
    name: 'Short-eared Owl',
    states: ['MD', 'NY', 'PA'],
    nicknames: ['short-eared', 'short-ear owl'],
  },
  { name: 'Boreal Owl', states: ['MN', 'NM', 'WI', 'WY'] },
  { name: 'Northern Saw-whet Owl', states: ['MD'], nicknames: ['saw-whet'] },
  { name: 'Loggerhead Shrike', states: ['NY', 'PA', 'WI'], nicknames: ['loggerhead'] },
  { name: 'Sedge Wren', states: ['PA'] },
  { name: "Swainson's Warbler", states: ['MD'] },
  { name: "Kirtland's Warbler", states: ['WI'], nicknames: ["Kirtland's"] },
  { name: 'Painted Bunting', states: ['FL'] },
];
