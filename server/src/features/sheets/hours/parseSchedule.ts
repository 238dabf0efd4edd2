import { isDeepStrictEqual } from 'node:util';
import {
  type Bilingual,
  type Closure,
  type Schedule,
  WEEKDAYS,
} from '@cheap-eats/domain';
import { blame, refuse } from '../problems.ts';
import { remember } from '../remember.ts';
import { withoutGaps } from '../withoutGaps.ts';
import { SUNDAY } from './days.ts';
import { closedDaysOf, type Closing } from './grammar/closings.ts';
import { leadWithDays } from './grammar/leadWithDays.ts';
import { parseClosedCell } from './grammar/parseClosedCell.ts';
import { parsePhrases } from './grammar/parsePhrases.ts';
import { type DayGroup, toRules } from './grammar/toRules.ts';
import { toPeriods, toTimeSpans } from './spans.ts';
import { checkEveryDay, closeDays } from './week/closeDays.ts';
import { planWeek, type Week } from './week/planWeek.ts';
import { closedOnNote } from './words/noteWords.ts';

const UNKNOWN =
  /^(?:不明|未確認|未定|要確認|要問い?合わ?せ|情報なし|unknown|n\/a|[?？])$/i;

const known = (cell: string) => (UNKNOWN.test(cell) ? '' : cell);

const readClosedCell = remember(parseClosedCell);

/**
 * Reads an hours cell and a closed-days cell, whole or not at all:
 * text → tokens (words/) → phrases → rules (grammar/) → each day's hours (week/).
 */
export function parseSchedule(hoursCell: string, closedCell: string): Schedule {
  const { rules, closings: remarks } = blame('hours', () =>
    toRules(leadWithDays(parsePhrases(known(hoursCell)))),
  );
  const closings = [
    ...remarks,
    ...blame('closedDays', () => readClosedCell(known(closedCell))),
  ];
  const groups = [...new Set(rules.map(rule => rule.group))].filter(
    group => group !== undefined,
  );
  const hasHours = rules.length > 0;

  return blame('hours', () => {
    const week = planWeek(rules);
    if (hasHours) {
      checkEveryDay(week, groups, closings);
      closeDays(week, closings);
    } else if (closings.some(({ kind }) => kind === 'mealLimit')) {
      refuse('has no value, but the closed days speak of a meal');
    }
    const spoken = daysSpokenOf(week, groups, closings);
    const closures = closings.flatMap(closing => toClosure(closing) ?? []);
    return withoutGaps({
      hours: WEEKDAYS.flatMap(day => toPeriods(day, toTimeSpans(week[day]))),
      holidayHours: spoken.has('holiday')
        ? toTimeSpans(week.holiday)
        : undefined,
      holidayEveHours: spoken.has('holidayEve')
        ? toTimeSpans(week.holidayEve)
        : undefined,
      closures: closures.length > 0 ? closures : undefined,
      hoursNote: joinNotes(
        closings.flatMap(closing => toNote(closing, hasHours) ?? []),
      ),
    });
  });
}

function daysSpokenOf(week: Week, groups: DayGroup[], closings: Closing[]) {
  const spoken = new Set([
    ...groups.flatMap(group => [...group.days, ...group.excluded]),
    ...closings.flatMap(closing =>
      closing.kind === 'mealLimit' ? closing.days : [],
    ),
    ...closedDaysOf(closings),
  ]);
  // With lunch on 平日 and dinner every day, a holiday is like a Sunday.
  // With 平日のみ and nothing else, it is closed like one.
  const isLikeSunday =
    groups.some(
      group => group.workdays && (group.limits || week.holiday.length > 0),
    ) && isDeepStrictEqual(week.holiday, week[SUNDAY]);
  return isLikeSunday ? spoken.add('holiday') : spoken;
}

function toClosure(closing: Closing): Closure | undefined {
  if (closing.kind === 'dates' || closing.kind === 'nthWeekday') return closing;
  if (closing.kind !== 'weekday' || !closing.onHoliday) return undefined;
  return { kind: 'weekday', day: closing.day, onHoliday: closing.onHoliday };
}

/** With no hours to leave it out of, a closed weekday is kept as a note. */
function toNote(closing: Closing, hasHours: boolean): Bilingual | undefined {
  if (closing.kind === 'note') return closing.note;
  return closing.kind === 'weekday' && !closing.onHoliday && !hasHours
    ? closedOnNote(closing.day)
    : undefined;
}

function joinNotes(notes: Bilingual[]): Bilingual | undefined {
  if (notes.length === 0) return undefined;
  return {
    en: [...new Set(notes.map(note => note.en))].join(' '),
    ja: [...new Set(notes.map(note => note.ja))].join(''),
  };
}
