export { expect } from '@playwright/test';
export { ok } from '../../server/test/support/client';
export { ZILKER_PARK } from '../../server/test/support/watchers';
export * from './fixtures';
export * from './page';
