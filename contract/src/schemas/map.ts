import { z } from 'zod';
import { idSchema, latitudeSchema, longitudeSchema, numberText, pointSchema } from './common';
import { mediaUrlSchema } from './media';
import { postKindSchema, visibilitySchema } from './post';

/** `west > east` crosses the antimeridian. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const formatBbox = ({ west, south, east, north }: Bounds) =>
  [west, south, east, north].join(',');

const BBOX_FORM = 'Give bbox as west,south,east,north, in degrees.';
const longitude = numberText(longitudeSchema);
const latitude = numberText(latitudeSchema);

export const bboxSchema = z
  .string(BBOX_FORM)
  .transform((text): unknown => text.split(','))
  .pipe(z.tuple([longitude, latitude, longitude, latitude], BBOX_FORM))
  .transform(([west, south, east, north]): Bounds => ({ west, south, east, north }))
  .refine(({ south, north }) => south <= north, BBOX_FORM);

export const mapFilterSchema = z.object({
  kind: postKindSchema.optional(),
  from: z.enum(['everyone', 'bonds', 'mine']).default('everyone'),
});
export type MapFilter = z.output<typeof mapFilterSchema>;

export const mapQuerySchema = mapFilterSchema.extend({ bbox: bboxSchema });

const WIDTH_FORM = 'Give width as the points that bbox spans on screen, from 1 to 10000.';

export const markerQuerySchema = mapQuerySchema.extend({
  width: numberText(z.number(WIDTH_FORM).min(1, WIDTH_FORM).max(10_000, WIDTH_FORM))
    .optional()
    .describe('The points that bbox spans on screen. Without it, bbox is taken to fill a phone.'),
});

export const pinSchema = pointSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  kind: postKindSchema,
  species: z.string(),
  visibility: visibilitySchema,
  thumbUrl: mediaUrlSchema.nullable(),
});
export type Pin = z.infer<typeof pinSchema>;

export const clusterSchema = pointSchema.extend({
  count: z.int(),
  bbox: z.string().describe('Given to GET /posts/in-view, lists just the posts of this cluster.'),
});
export type Cluster = z.infer<typeof clusterSchema>;

export const markersSchema = z.object({
  pins: z.array(pinSchema),
  clusters: z.array(clusterSchema),
});
export type Markers = z.infer<typeof markersSchema>;
