export * from './client';
export * from './clock';
export * from './testServer';
export { ZILKER_PARK } from './watchers';
