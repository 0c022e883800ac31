import type { Job } from '../jobs/job';
import { disownUnused, listOwnerless } from './queries';
import { clearScratchFolder } from './scratch';
import { discardMedia } from './store';

const UNUSED_KEPT_MS = 23 * 3_600_000;

/**
 * Removes uploads that nothing used, replaced media and the media of deleted accounts, each within
 * a day. A row loses its owner first, so that no post can take it up while its files are going.
 */
const cleanUp: Job = {
  name: 'media-clean-up',
  everySeconds: 1800,
  async run(context) {
    await disownUnused(context.pool, new Date(context.now().getTime() - UNUSED_KEPT_MS));
    for (const key of await listOwnerless(context.pool)) await discardMedia(context, key);
    await clearScratchFolder(context.media.directory);
  },
};

export const mediaJobs = [cleanUp];
