import { z } from 'zod';
import { CityDataError } from '../CityDataError.ts';
import { areAscending, areCodes } from './checks.ts';
import {
  cityColumnsSchema,
  COLUMN_FORMAT,
  type CityColumns,
} from './schema.ts';
import { valueAt, type Shared } from './shared.ts';

const newerFormat = z.object({ format: z.int().gt(COLUMN_FORMAT) });

const damaged = (part: string) =>
  new CityDataError('damaged', `The city's data is damaged: check ${part}`);

function check(part: string, isSound: boolean) {
  if (!isSound) {
    throw damaged(part);
  }
}

type Table = Record<string, unknown[] | Shared<unknown>>;

function checkLengths(table: Table, size: number) {
  for (const [name, column] of Object.entries(table)) {
    const { length } = Array.isArray(column) ? column : column.codes;
    check(`the length of ${name}`, length === size);
  }
}

function checkLinks({ size, places, schedules, spans }: CityColumns) {
  const { periodDays, periodSpans, holidayHours, holidayEveHours } = schedules;
  checkLengths(places, size);
  checkLengths(schedules, periodSpans.length);
  check('the order of ids', areAscending(places.id));
  check('places.schedule', areCodes(places.schedule, periodSpans.length));
  check(
    'schedules.periodSpans',
    periodSpans.every(
      (codes, row) =>
        codes.length === valueAt(periodDays, row).length &&
        areCodes(codes, spans.length),
    ),
  );
  check(
    'the holiday hours',
    [...holidayHours.values, ...holidayEveHours.values].every(
      codes => codes === null || areCodes(codes, spans.length),
    ),
  );
}

export function parseCityColumns(json: unknown): CityColumns {
  if (newerFormat.safeParse(json).success) {
    throw new CityDataError(
      'newerFormat',
      `The city's data is in a format newer than ${COLUMN_FORMAT}`,
    );
  }
  const { data, error } = cityColumnsSchema.safeParse(json);
  if (error) {
    throw damaged(error.issues[0]?.path.join('.') || 'the whole file');
  }
  checkLinks(data);
  return data;
}
