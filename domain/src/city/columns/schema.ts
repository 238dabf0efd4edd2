import { z } from 'zod';
import { CATEGORIES, MEAL_TIMES, WEEKDAYS } from '../../records/index.ts';
import {
  degreesUpTo,
  integers,
  optionalIntegerLists,
  optionalTexts,
  shared,
  texts,
  textsLike,
} from './cells.ts';

/** Raised when an older app could misread the columns. */
export const COLUMN_FORMAT = 1;

const TIME = '([01]\\d|2[0-3]):[0-5]\\d';
const SPAN = new RegExp(`^${TIME} ${TIME}( ${TIME})?$`);

const clockTime = z.string().regex(new RegExp(`^${TIME}$`));
const weekday = z.literal(WEEKDAYS);
const mealTimes = z.array(z.enum(MEAL_TIMES));
const holidayShift = z.enum(['open', 'nextDay', 'nextWorkday']);

export const closuresSchema = z.array(
  z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('dates'), from: z.string(), to: z.string() }),
    z.object({
      kind: z.literal('nthWeekday'),
      day: weekday,
      nth: z.number(),
      onHoliday: holidayShift.optional(),
    }),
    z.object({
      kind: z.literal('weekday'),
      day: weekday,
      onHoliday: holidayShift,
    }),
  ]),
);

export const priceConditionSchema = z.object({
  meals: mealTimes.optional(),
  days: z.array(weekday).optional(),
  exceptHolidays: z.literal(true).optional(),
  lateSurcharge: z
    .object({ from: clockTime, to: clockTime, percent: z.number() })
    .optional(),
});

export const cityColumnsSchema = z.object({
  format: z.literal(COLUMN_FORMAT),
  cityId: z.string(),
  version: z.int(),
  size: z.int(),
  places: z.object({
    id: texts,
    nameJa: texts,
    nameEn: texts,
    nameKana: optionalTexts,
    addressText: texts,
    lat: degreesUpTo(90),
    lng: degreesUpTo(180),
    priceYen: integers,
    priceCheckedAt: shared(textsLike(/^\d{4}-\d\d-\d\d$/)),
    updatedAt: shared(texts),
    offer: integers,
    schedule: integers,
  }),
  offers: z.object({
    category: shared(z.array(z.enum(CATEGORIES))),
    chain: shared(optionalTexts),
    dishJa: shared(optionalTexts),
    dishEn: shared(optionalTexts),
    priceCondition: shared(z.array(priceConditionSchema.nullable())),
    sample: shared(z.array(z.boolean())),
  }),
  schedules: z.object({
    periodDays: shared(textsLike(/^[0-6]*$/)),
    periodSpans: integers,
    mealTimes: shared(z.array(mealTimes)),
    holidayHours: shared(optionalIntegerLists),
    holidayEveHours: shared(optionalIntegerLists),
    closures: shared(z.array(closuresSchema.nullable())),
    hoursNote: shared(
      z.array(z.object({ en: z.string(), ja: z.string() }).nullable()),
    ),
  }),
  spans: textsLike(SPAN),
});

/** A city as it is published: plain JSON. */
export type CityColumns = z.input<typeof cityColumnsSchema>;
