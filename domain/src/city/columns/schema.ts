import { z } from 'zod';
import {
  CATEGORIES,
  MAX_PRICE_YEN,
  MEAL_TIMES,
  WEEKDAYS,
} from '../../records/index.ts';
import { areCodes, areIntegers, areNumbers, areTexts } from './checks.ts';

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

/** Long columns are checked in place: zod on each cell would dwarf the parse. */
const column = <T>(isValid: (cells: unknown[]) => boolean) =>
  z.custom<T[]>(value => Array.isArray(value) && isValid(value));

const texts = column<string>(areTexts);
const optionalTexts = column<string | null>(cells => areTexts(cells, true));
const textsLike = (pattern: RegExp) =>
  column<string>(
    cells => areTexts(cells) && cells.every(cell => pattern.test(`${cell}`)),
  );

/** Checked by whichever table the codes point into. */
const codes = z.custom<number[]>(Array.isArray);

const shared = <T>(values: z.ZodType<T[]>) =>
  z
    .object({ values, codes })
    .refine(table => areCodes(table.codes, table.values.length));

const spanLists = column<number[] | null>(cells =>
  cells.every(cell => cell === null || Array.isArray(cell)),
);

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
    lat: column<number>(cells => areNumbers(cells, -90, 90)),
    lng: column<number>(cells => areNumbers(cells, -180, 180)),
    priceYen: column<number>(cells => areIntegers(cells, 1, MAX_PRICE_YEN)),
    category: shared(z.array(z.enum(CATEGORIES))),
    chain: shared(optionalTexts),
    dishJa: shared(optionalTexts),
    dishEn: shared(optionalTexts),
    priceCondition: shared(z.array(priceConditionSchema.nullable())),
    priceCheckedAt: shared(textsLike(/^\d{4}-\d\d-\d\d$/)),
    updatedAt: shared(texts),
    mealTimes: shared(z.array(mealTimes)),
    sample: shared(z.array(z.boolean())),
    schedule: codes,
  }),
  schedules: z.object({
    periodDays: shared(textsLike(/^[0-6]*$/)),
    periodSpans: column<number[]>(cells => cells.every(Array.isArray)),
    holidayHours: shared(spanLists),
    holidayEveHours: shared(spanLists),
    closures: shared(z.array(closuresSchema.nullable())),
    hoursNote: shared(
      z.array(z.object({ en: z.string(), ja: z.string() }).nullable()),
    ),
  }),
  spans: textsLike(SPAN),
});

export type CityColumns = z.infer<typeof cityColumnsSchema>;
