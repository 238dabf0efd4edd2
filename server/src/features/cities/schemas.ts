import { CATEGORIES, MEAL_TIMES } from '@cheap-eats/domain';
import { z } from 'zod';

const clockTime = z.iso.time({ precision: -1 });

const openingPeriodSchema = z.object({
  day: z
    .int()
    .min(0)
    .max(6)
    .describe('The day on which it starts; 0 is Sunday'),
  open: clockTime,
  close: clockTime.describe(
    'Before `open` is past midnight; equal is 24 hours',
  ),
  lastOrder: clockTime.optional(),
});

/** The fields that every restaurant has. */
export const restaurantSchema = z
  .looseObject({
    id: z.string(),
    cityId: z.string(),
    nameJa: z.string(),
    nameEn: z.string(),
    lat: z.number(),
    lng: z.number(),
    category: z.enum(CATEGORIES),
    priceYen: z.int().describe('The cheapest full meal, tax included'),
    priceSource: z.literal('menu'),
    priceCheckedAt: z.iso.date(),
    hours: z.array(openingPeriodSchema).describe('Empty where unknown'),
    mealTimes: z.array(z.enum(MEAL_TIMES)),
    addressText: z.string(),
    updatedAt: z.iso.datetime({ offset: true }),
  })
  .meta({
    id: 'Restaurant',
    description: 'The optional fields are in domain/src/records/restaurant.ts',
  });
