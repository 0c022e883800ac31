import { z } from 'zod';
import { uploadFieldsSchema, uploadSchema } from '../schemas/media';
import { defineEndpoints } from './endpoint';

export const mediaEndpoints = defineEndpoints({
  uploadMedia: {
    method: 'post',
    path: '/media',
    summary: 'Upload a photo, or a video with its poster',
    access: 'session',
    form: uploadFieldsSchema.extend({ file: z.file(), poster: z.file().optional() }),
    response: uploadSchema,
    creates: true,
  },
  getMedia: {
    method: 'get',
    path: '/media/:key/:file',
    summary: 'The JPEG or MP4 behind a signed link from a post or profile, whole or by range',
    access: 'public',
    params: z.object({ key: z.string(), file: z.string() }),
    // A link that is not exactly as signed is simply not found.
    query: z.object({ expires: z.coerce.number().catch(0), signature: z.string().catch('') }),
  },
});
