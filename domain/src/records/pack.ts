import { z } from 'zod';
import { bilingualSchema, boundingBoxSchema } from './basics.ts';

/** Raised when an older app could misread a pack. */
export const PACK_FORMAT = 1;

export const PACK_ENTRIES = {
  manifest: 'manifest.json',
  restaurants: 'restaurants.json',
  tiles: 'tiles/{z}/{x}/{y}.pbf',
} as const;

export const packManifestSchema = z.object({
  format: z.int(),
  cityId: z.string(),
  version: z.int(),
  restaurantCount: z.int(),
  bbox: boundingBoxSchema,
  notice: bilingualSchema.nullable(),
  credits: z.array(z.string()),
  /** Null when the city was published without a base map. */
  tiles: z
    .object({ minZoom: z.int(), maxZoom: z.int(), credit: z.string() })
    .nullable(),
});
export type PackManifest = z.infer<typeof packManifestSchema>;
