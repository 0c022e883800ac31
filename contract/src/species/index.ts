export { allSpecies, type Species } from './list';
export { searchSpecies, speciesIndex, speciesNamed, UNKNOWN_BIRD } from './search';
export { sensitiveReason } from './sensitive';
