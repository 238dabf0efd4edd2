import type { PlainDate } from '@cheap-eats/domain';
import { parseCondition } from '../cells/condition.ts';
import { parsePastDate, parsePastTimestamp } from '../cells/date.ts';
import { parsePrice } from '../cells/price.ts';
import { usualWidth } from '../cells/text.ts';
import { remember } from '../remember.ts';
import { readTimetable, timetableKey } from './readTimetable.ts';

/** One import's readers for the cells whose values repeat. */
export const createReaders = (today: PlainDate) => ({
  chain: remember(usualWidth),
  dish: remember<string, string>(String),
  price: remember(parsePrice),
  condition: remember(parseCondition),
  date: remember((text: string) => parsePastDate(text, today)),
  timestamp: remember((text: string) => parsePastTimestamp(text, today)),
  timetable: remember(readTimetable, timetableKey),
});
export type Readers = ReturnType<typeof createReaders>;
