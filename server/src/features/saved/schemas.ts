import {
  CATEGORIES,
  type SavedPlace,
  type SavedState,
} from '@cheap-eats/domain';
import { z } from 'zod';

const END_OF_FOUR_DIGIT_YEARS = Date.UTC(10_000, 0);

/** Taken as sent, even from the future: moving it to now would let a retry win. */
export const stampSchema = z.iso
  .datetime({ offset: true })
  .transform(text => Date.parse(text))
  .pipe(z.number().min(0).lt(END_OF_FOUR_DIGIT_YEARS))
  .transform(instant => new Date(instant).toISOString());

export const savedPlaceSchema = z
  .object({
    restaurantId: z.string(),
    savedAt: z.iso.datetime(),
    cityId: z.string(),
    nameJa: z.string(),
    nameEn: z.string(),
    lat: z.number(),
    lng: z.number(),
    category: z.enum(CATEGORIES),
    priceYen: z.int(),
    sample: z.literal(true).optional(),
    datasetVersion: z.int().describe("Its city's last version that listed it"),
  })
  .meta({ id: 'SavedPlace' }) satisfies z.ZodType<SavedPlace>;

export const savedStateSchema = z.object({
  saves: z.array(savedPlaceSchema),
  removals: z.array(
    z.object({ restaurantId: z.string(), removedAt: z.iso.datetime() }),
  ),
  serverTime: z.iso.datetime(),
}) satisfies z.ZodType<SavedState>;
