import { Router } from 'express';

interface Options {
  directory: string;
  now: () => Date;
  serverUrl: () => string;
}

export const createStandInStore = async (_options: Options) => ({
  settings: { productIds: [] },
  router: Router(),
});
