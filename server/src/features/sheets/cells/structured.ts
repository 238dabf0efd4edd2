import { MEAL_TIMES, WEEKDAYS } from '@cheap-eats/domain';
import { z } from 'zod';
import { refuse } from '../problems.ts';
import { isMonthDay } from './months.ts';

const weekday = z.preprocess(
  day => WEEKDAYS.find(each => String(each) === day) ?? day,
  z.literal(WEEKDAYS, 'must be from 0 (Sunday) to 6'),
);
const shift = z.enum(['open', 'nextDay', 'nextWorkday']);
const clockTime = z.iso.time({
  precision: -1,
  error: 'must be a time from 00:00 to 23:59',
});
const endTime = z.preprocess(
  time => (time === '24:00' ? '00:00' : time),
  clockTime,
);
const monthDay = z.string().refine(isMonthDay, 'must be a day like 12-31');

const span = z.strictObject({
  open: clockTime,
  close: endTime,
  lastOrder: endTime.optional(),
});

const closure = z.discriminatedUnion('kind', [
  z.strictObject({ kind: z.literal('dates'), from: monthDay, to: monthDay }),
  z.strictObject({
    kind: z.literal('nthWeekday'),
    day: weekday,
    nth: z.literal([1, 2, 3, 4, 5, -1]),
    onHoliday: shift.optional(),
  }),
  z.strictObject({
    kind: z.literal('weekday'),
    day: weekday,
    onHoliday: shift,
  }),
]);

/** The fields that JSON gives as lists and objects. */
export const STRUCTURES = {
  hours: z.array(span.extend({ day: weekday })).max(70),
  holidayHours: z.array(span).max(10),
  holidayEveHours: z.array(span).max(10),
  closures: z.array(closure).max(50),
  hoursNote: z.strictObject({ en: z.string(), ja: z.string() }),
  priceCondition: z.strictObject({
    meals: z.array(z.enum(MEAL_TIMES)).min(1).optional(),
    days: z.array(weekday).min(1).optional(),
    exceptHolidays: z.literal(true).optional(),
    lateSurcharge: z
      .strictObject({
        from: clockTime,
        to: endTime,
        percent: z.number().min(1).max(100),
      })
      .optional(),
  }),
};

export function parseStructure<T>(schema: z.ZodType<T>, value: unknown): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) =>
    `${z.core.toDotPath(path)} ${message}`.trim(),
  );
  return refuse(faults.slice(0, 3).join('; '));
}
