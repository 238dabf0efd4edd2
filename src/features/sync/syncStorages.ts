import {
  CATEGORIES,
  FIELD_FAULTS,
  type EarnedBadges,
} from '@cheap-eats/domain';
import { z } from 'zod';
import { defineStorage } from '@utils/sliceStorage';
import type { MealCopy } from './copy/mealCopySlice';
import type { SavedCopy } from './copy/savedCopySlice';
import type { Outbox } from './outbox/outboxSlice';

const timestamp = z.iso.datetime();

const namedPlace = {
  restaurantId: z.string(),
  cityId: z.string(),
  nameJa: z.string(),
  nameEn: z.string(),
  sample: z.literal(true).optional(),
};

const savedPlace = z.object({
  ...namedPlace,
  lat: z.number(),
  lng: z.number(),
  category: z.enum(CATEGORIES).catch('other'),
  priceYen: z.number(),
  savedAt: timestamp,
  datasetVersion: z.number(),
});

const removal = z.object({ restaurantId: z.string(), removedAt: timestamp });

const mealFields = z.object({
  eatenOn: z.iso.date(),
  pricePaidYen: z.number(),
  note: z.string(),
});

const meal = mealFields.extend({
  ...namedPlace,
  id: z.string(),
  userId: z.string(),
  createdAt: timestamp,
});

const queued = z.object({
  id: z.string(),
  userId: z.string().nullable(),
  refusal: z.enum(FIELD_FAULTS).optional(),
});

const queuedMeal = queued.extend({ mealId: z.string() });

const change = z.discriminatedUnion('kind', [
  queued.extend({
    kind: z.literal('place'),
    restaurantId: z.string(),
    place: savedPlace.nullable(),
    madeAt: z.number(),
    seen: timestamp.optional(),
    isMerged: z.literal(true).optional(),
    stamp: timestamp.optional(),
  }),
  queuedMeal.extend({ kind: z.literal('addMeal'), meal }),
  queuedMeal.extend({
    kind: z.literal('editMeal'),
    fields: mealFields.partial(),
  }),
  queuedMeal.extend({ kind: z.literal('deleteMeal') }),
]);

const keptWhole = <State extends object>(schema: z.ZodType<State>) =>
  defineStorage<State, State>({
    version: 1,
    schema,
    save: state => state,
    restore: stored => stored,
  });

/**
 * Stored apart, so that a tap writes only the outbox. The outbox goes last: an
 * app killed between two writes then sends a change again instead of losing it.
 */
export const syncStorages = {
  savedCopy: keptWhole<SavedCopy>(
    z.object({ entries: z.array(savedPlace.or(removal)) }),
  ),
  mealCopy: keptWhole<MealCopy>(
    z.object({ meals: z.array(meal), isComplete: z.boolean() }),
  ),
  badgeCopy: keptWhole<EarnedBadges>(z.record(z.string(), timestamp)),
  outbox: keptWhole<Outbox>(z.object({ changes: z.array(change) })),
};
