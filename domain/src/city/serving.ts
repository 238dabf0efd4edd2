import { stretchesAround } from '../hours/stretches.ts';
import type { PlainDate } from '../records/index.ts';
import { MINUTES_PER_DAY, type JapanMoment } from '../time/index.ts';
import { toDayNumber } from '../time/plainDate.ts';
import { decodeSchedule } from './columns/decode.ts';
import type { CityColumns } from './columns/schema.ts';
import { rememberLast } from './rememberLast.ts';

/** Worked out once a day, so that each new minute only compares numbers. */
const servicesOn = rememberLast((city: CityColumns, date: PlainDate) => {
  const dayNumber = toDayNumber(date);
  return city.schedules.periodSpans.flatMap((_, schedule) =>
    // Tomorrow matters: a period that joins on at midnight lifts a last order.
    stretchesAround(decodeSchedule(city, schedule), dayNumber, 1)
      .filter(({ open, lastOrder }) => open < MINUTES_PER_DAY && lastOrder > 0)
      .map(({ open, lastOrder }) => ({ schedule, open, lastOrder })),
  );
});

/** For each of a city's schedules, 1 if it takes orders at that moment. */
export function schedulesServing(
  city: CityColumns,
  { date, minuteOfDay }: JapanMoment,
): Uint8Array {
  const serving = new Uint8Array(city.schedules.periodSpans.length);
  for (const { schedule, open, lastOrder } of servicesOn(city, date)) {
    if (open <= minuteOfDay && minuteOfDay < lastOrder) {
      serving[schedule] = 1;
    }
  }
  return serving;
}
