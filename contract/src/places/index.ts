export { bearingDegrees, distanceMeters, METERS_PER_DEGREE, RADIANS_PER_DEGREE } from './distance';
export { parseCoordinates, type TypedPosition } from './parseCoordinates';
export { placeWords, spellOut } from './placeWords';
export { findPositionsInText, removePositionsFromText, type PositionSpan } from './positionsInText';
export { STATE_NAMES } from './states';
export { isInUs, shoreTimeZone, stateAt } from './supportedArea';
