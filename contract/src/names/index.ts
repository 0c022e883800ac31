export { lazy } from './lazy';
export { bestMatches, createNameIndex, type Match } from './nameIndex';
export { rangeStartingWith } from './sorted';
export { foldWords, isSlipFor } from './words';
