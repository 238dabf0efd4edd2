import { stretchesAround } from '../hours/stretches.ts';
import type { PlainDate } from '../records/index.ts';
import { MINUTES_PER_DAY, type JapanMoment } from '../time/index.ts';
import { toDayNumber } from '../time/plainDate.ts';
import { decodeSchedule } from './columns/decode.ts';
import type { CityTables } from './columns/parse.ts';
import { rememberLast } from './rememberLast.ts';

const scheduleCount = (city: CityTables) => city.schedules.periodStarts.length;

/** Worked out once a day, so that each new minute only compares numbers. */
const servicesOn = rememberLast((city: CityTables, date: PlainDate) => {
  const dayNumber = toDayNumber(date);
  const services = [];
  for (let row = 0; row < scheduleCount(city); row++) {
    // Tomorrow matters: a period that joins on at midnight lifts a last order.
    const stretches = stretchesAround(decodeSchedule(city, row), dayNumber, 1);
    for (const { open, lastOrder } of stretches) {
      if (open < MINUTES_PER_DAY && lastOrder > 0) {
        services.push({ row, open, lastOrder });
      }
    }
  }
  return services;
});

/** For each of a city's schedules, 1 if it takes orders at that moment. */
export function schedulesServing(
  city: CityTables,
  { date, minuteOfDay }: JapanMoment,
): Uint8Array {
  const serving = new Uint8Array(scheduleCount(city));
  for (const { row, open, lastOrder } of servicesOn(city, date)) {
    if (open <= minuteOfDay && minuteOfDay < lastOrder) {
      serving[row] = 1;
    }
  }
  return serving;
}
