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
});
