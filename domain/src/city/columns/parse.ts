import { z } from 'zod';
import { MAX_PRICE_YEN } from '../../records/index.ts';
import { CityDataError } from '../CityDataError.ts';
import { packIntegers } from './cells.ts';
import { cityColumnsSchema, COLUMN_FORMAT } from './schema.ts';
import type { Shared } from './shared.ts';

const newerFormat = z.object({ format: z.int().gt(COLUMN_FORMAT) });

function refuse(part: string): never {
  throw new CityDataError('damaged', `The city's data is damaged in ${part}`);
}

type Table = Record<string, unknown[] | Shared<unknown>>;

function checkLengths(table: Table, size: number) {
  for (const [name, column] of Object.entries(table)) {
    if ((Array.isArray(column) ? column : column.codes).length !== size) {
      refuse(`the length of ${name}`);
    }
  }
}

function checkAscending(ids: string[]) {
  for (let i = 1, size = ids.length; i < size; i++) {
    if (ids[i - 1]! >= ids[i]!) {
      refuse(`the order of ids, at ${ids[i]}`);
    }
  }
}

/** Where each schedule's run starts in `periodSpans`. */
function periodStarts({ values, codes }: Shared<string>, total: number) {
  const starts = new Uint32Array(codes.length);
  let next = 0;
  for (let row = 0, size = codes.length; row < size; row++) {
    starts[row] = next;
    next += values[codes[row]!]!.length;
  }
  return next === total ? starts : refuse('the length of periodSpans');
}

/** Checks a published city, and packs its whole numbers into typed arrays. */
export function parseCityColumns(json: unknown) {
  const { data, error } = cityColumnsSchema.safeParse(json);
  if (error && newerFormat.safeParse(json).success) {
    const message = `The city's data is in a format newer than ${COLUMN_FORMAT}`;
    throw new CityDataError('newerFormat', message);
  }
  if (error) {
    refuse(error.issues[0]?.path.join('.') || 'its outline');
  }

  const { places, offers, spans } = data;
  const { periodSpans, ...schedules } = data.schedules;
  const { periodDays, holidayHours, holidayEveHours } = schedules;
  const offerCount = offers.category.codes.length;
  const scheduleCount = periodDays.codes.length;
  const holidaySpans = [
    ...holidayHours.values,
    ...holidayEveHours.values,
  ].flatMap(codes => codes ?? []);
  checkLengths(places, data.size);
  checkLengths(offers, offerCount);
  checkLengths(schedules, scheduleCount);
  checkAscending(places.id);
  if (!packIntegers(holidaySpans, spans.length)) {
    refuse('the holiday hours');
  }

  return {
    ...data,
    places: {
      ...places,
      priceYen:
        packIntegers(places.priceYen, MAX_PRICE_YEN + 1) ?? refuse('priceYen'),
      offer: packIntegers(places.offer, offerCount) ?? refuse('offer'),
      schedule:
        packIntegers(places.schedule, scheduleCount) ?? refuse('schedule'),
    },
    schedules: {
      ...schedules,
      periodStarts: periodStarts(periodDays, periodSpans.length),
      periodSpans:
        packIntegers(periodSpans, spans.length) ?? refuse('periodSpans'),
    },
  };
}

/** A city as it is held in memory. */
export type CityTables = ReturnType<typeof parseCityColumns>;
