import { z } from 'zod';
import { isPlainDate, japanDate } from '../time/index.ts';
import { fault, noteSchema, yenSchema } from './fields.ts';

export const MAX_MEALS_A_DAY = 5;

const EARLIEST_MEAL_DATE = '1970-01-01';

/** `now` is asked at each check, so that one schema stays right past midnight. */
export const mealFieldsSchema = (now: () => number) =>
  z.object({
    eatenOn: z
      .string(fault('date_invalid'))
      .refine(date => isPlainDate(date) && date >= EARLIEST_MEAL_DATE, {
        ...fault('date_invalid'),
        abort: true,
      })
      .refine(date => date <= japanDate(now()), fault('date_future'))
      .meta({ format: 'date' }),
    pricePaidYen: yenSchema,
    note: noteSchema,
  });
