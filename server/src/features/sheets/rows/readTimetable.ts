import {
  type Bilingual,
  deriveMealTimes,
  type MealTime,
  type Schedule,
  WEEKDAYS,
} from '@cheap-eats/domain';
import { STRUCTURES } from '../cells/structured.ts';
import { cellText, oneLine } from '../cells/text.ts';
import { parseSchedule } from '../hours/parseSchedule.ts';
import { tidyTimeSpans, toPeriods } from '../hours/spans.ts';
import { blame, refuse } from '../problems.ts';
import { withoutGaps } from '../withoutGaps.ts';
import type { Field } from './fields.ts';
import { joinHours } from './hoursColumns.ts';
import type { Row } from './Row.ts';

export type Timetable = Schedule & { mealTimes: MealTime[] };

const LIST_FIELDS = [
  'hours',
  'holidayHours',
  'holidayEveHours',
  'closures',
] as const;
const FIELDS: Field[] = [
  ...LIST_FIELDS,
  'openDays',
  'opens',
  'closes',
  'closedDays',
  'hoursNote',
  'hoursNoteEn',
  'hoursNoteJa',
];

/** Equal for rows that give the same timetable. */
export const timetableKey = (row: Row) =>
  JSON.stringify([
    FIELDS.map(field => row.raw(field) ?? ''),
    row.layout.moreHours.map(index => [
      row.layout.headings[index],
      row.cells[index],
    ]),
  ]);

export function readTimetable(row: Row): Timetable {
  const isListed = LIST_FIELDS.some(field => Array.isArray(row.raw(field)));
  const schedule = isListed ? checkListed(readListed(row)) : readTyped(row);
  return withoutGaps({
    ...schedule,
    hoursNote: readNote(row) ?? schedule.hoursNote,
    mealTimes: deriveMealTimes(schedule.hours),
  });
}

function readTyped(row: Row): Schedule {
  const closed = [row.lines('closedDays'), row.lines('closures')];
  return parseSchedule(joinHours(row), closed.join('\n').trim());
}

function readListed(row: Row): Schedule {
  if (row.lines('closedDays')) {
    refuse('goes only with hours that are written as text', 'closedDays');
  }

  const periods = row.structure('hours', STRUCTURES.hours) ?? [];
  const spansOf = (field: 'holidayHours' | 'holidayEveHours') => {
    const spans = row.structure(field, STRUCTURES[field]);
    return spans && blame(field, () => tidyTimeSpans(spans));
  };
  return {
    hours: blame('hours', () =>
      WEEKDAYS.flatMap(day =>
        toPeriods(
          day,
          tidyTimeSpans(periods.filter(period => period.day === day)),
        ),
      ),
    ),
    holidayHours: spansOf('holidayHours'),
    holidayEveHours: spansOf('holidayEveHours'),
    closures: nonEmpty(row.structure('closures', STRUCTURES.closures)),
  };
}

function checkListed(schedule: Schedule): Schedule {
  const { hours, holidayHours, holidayEveHours, closures = [] } = schedule;
  if (
    hours.length === 0 &&
    (nonEmpty(holidayHours) ?? nonEmpty(holidayEveHours))
  ) {
    refuse('must be known for a place to have holiday hours', 'hours');
  }
  for (const closure of closures) {
    if (
      closure.kind === 'weekday' &&
      !hours.some(({ day }) => day === closure.day)
    ) {
      refuse(
        `must list day ${closure.day}, which opens when it is a holiday`,
        'hours',
      );
    }
  }
  return schedule;
}

const nonEmpty = <T>(list?: T[]) => (list?.length ? list : undefined);

/** The operator's own words. One language stands in for the other. */
function readNote(row: Row): Bilingual | undefined {
  const [en, ja] =
    typeof row.raw('hoursNote') === 'object'
      ? bothLanguages(row)
      : [
          row.optional('hoursNoteEn', String),
          row.optional('hoursNoteJa', String) ??
            row.optional('hoursNote', String),
        ];
  const either = en || ja;
  return either ? { en: en || either, ja: ja || either } : undefined;
}

function bothLanguages(row: Row): string[] {
  const note = row.structure('hoursNote', STRUCTURES.hoursNote);
  return blame('hoursNote', () =>
    [note?.en, note?.ja].map(text => oneLine(cellText(text))),
  );
}
