import { z } from 'zod';
import { pointSchema } from './common';

export const placeSchema = pointSchema
  .extend({
    name: z.string(),
    state: z.string(),
    kind: z.enum(['town', 'zip', 'county', 'state', 'park', 'site']),
    spanKm: z.number().describe('Roughly how wide a view shows the whole place.'),
  })
  .meta({ id: 'Place' });
export type Place = z.infer<typeof placeSchema>;

export const localitySchema = z.object({
  city: z.string().nullable(),
  state: z.string().nullable(),
});
export type Locality = z.infer<typeof localitySchema>;
