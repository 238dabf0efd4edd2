import { z } from 'zod';
import { REPORT_KINDS, type Report } from '../records/index.ts';
import { noteSchema, restaurantIdSchema, yenSchema } from './fields.ts';

export const reportSchema = z.object({
  id: z.guid(),
  restaurantId: restaurantIdSchema,
  kind: z.enum(REPORT_KINDS),
  // May be over the catalogue's limit: that is how a place comes to leave it.
  priceYen: yenSchema.optional(),
  note: noteSchema.optional(),
}) satisfies z.ZodType<Report>;
