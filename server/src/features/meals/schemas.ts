import {
  BADGE_CODES,
  type Badge,
  type MealLog,
  type Streak,
} from '@cheap-eats/domain';
import { z } from 'zod';

/** iOS writes UUIDs in capitals; PostgreSQL gives them back in lower case. */
export const uuidSchema = z.guid().toLowerCase();

export const mealLogSchema = z
  .object({
    id: z.guid(),
    userId: z.guid(),
    restaurantId: z.string(),
    eatenOn: z.iso.date(),
    pricePaidYen: z.int(),
    note: z.string(),
    createdAt: z.iso.datetime(),
    cityId: z.string(),
    nameJa: z.string(),
    nameEn: z.string(),
    sample: z.literal(true).optional(),
  })
  .meta({ id: 'MealLog' }) satisfies z.ZodType<MealLog>;

export const streakSchema = z.object({
  current: z.int(),
  longest: z.int(),
  lastDate: z.iso.date().nullable(),
}) satisfies z.ZodType<Streak>;

export const badgeSchema = z.object({
  code: z.enum(BADGE_CODES),
  title: z.string(),
  rule: z.string(),
  earnedAt: z.iso.datetime().nullable(),
  progress: z.int(),
  goal: z.int(),
}) satisfies z.ZodType<Badge>;
