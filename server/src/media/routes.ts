import { endpoints, uploadFieldsSchema } from '@nestwick/contract';
import { parseOrRefuse } from '../http/parse';
import { refuse } from '../http/refusal';
import { type Route, route } from '../http/route';
import type { Context } from '../parts';
import { pathOf, VARIANT_FILES, VARIANTS } from './files';
import { inspect } from './inspect';
import { isInUse } from './queries';
import { withUploadedFiles } from './receive';
import { sendStoredFile } from './send';
import { storeUpload } from './store';
import { secondsLeftOn } from './urls';
import { refuseIfBusy } from './workers';

/** An error that crossed from a worker thread keeps its message, but not its code. */
function explainFullDisk(error: unknown): never {
  if (error instanceof Error && /^(ENOSPC|EDQUOT)/.test(error.message)) refuse('storageFull');
  throw error;
}

export function mediaRoutes(context: Context): Route[] {
  const { directory } = context.media;

  return [
    route(endpoints.uploadMedia, async ({ viewer, request, response }) => {
      // The route is open before onboarding, for the profile photo.
      if (viewer.status === 'suspended') refuse('suspended');
      refuseIfBusy();

      return withUploadedFiles(directory, request, response, async (received) => {
        const poster = received.poster && (await inspect(received.poster, 'poster'));
        const file = await inspect(received.file ?? refuse('noFile'), 'file');
        const { trimStart } = parseOrRefuse(uploadFieldsSchema, request.body);
        if (file.format === 'movie' && !viewer.isPremium) refuse('premiumForVideo');
        refuseIfBusy();
        return storeUpload(context, viewer.id, { file, poster, trimStart });
      }).catch(explainFullDisk);
    }),

    route(endpoints.getMedia, async ({ params: { key, file }, query, response }) => {
      const variant = VARIANTS.find((one) => VARIANT_FILES[one] === file) ?? refuse('noSuchMedia');
      const cacheSeconds = secondsLeftOn(context, { key, variant, ...query });
      if (!cacheSeconds || !(await isInUse(context.pool, key))) refuse('noSuchMedia');
      await sendStoredFile(response, { directory, path: pathOf(key, variant), cacheSeconds });
    }),
  ];
}
