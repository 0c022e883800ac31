export { bearingDegrees, distanceMeters, METERS_PER_DEGREE } from './distance';
export { parseCoordinates, type TypedPosition } from './parseCoordinates';
export { placeWords, spellOut } from './placeWords';
export { findPositionsInText, removePositionsFromText, type PositionSpan } from './positionsInText';
export { STATE_NAMES } from './states';
export { isInUs, shoreTimeZone, stateAt } from './supportedArea';

// The server searches its gazetteer the way the app searches species.
export { lazy } from '../names/lazy';
export { bestMatches, createNameIndex, type Match } from '../names/nameIndex';
export { rangeStartingWith } from '../names/sorted';
export { foldWords, isSlipFor } from '../names/words';
