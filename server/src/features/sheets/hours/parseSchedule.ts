import { isDeepStrictEqual } from 'node:util';
import {
  type Bilingual,
  type Closure,
  type Schedule,
  WEEKDAYS,
} from '@cheap-eats/domain';
import { blame, refuse } from '../problems.ts';
import { withoutGaps } from '../withoutGaps.ts';
import { SUNDAY } from './days.ts';
import { closedDaysOf, type Closing } from './grammar/closings.ts';
import { leadWithDays } from './grammar/leadWithDays.ts';
import { parseClosedCell } from './grammar/parseClosedCell.ts';
import { parsePhrases } from './grammar/parsePhrases.ts';
import { type DayGroup, toRules } from './grammar/toRules.ts';
import { toTimeSpans } from './spans.ts';
import { checkEveryDay, closeDays } from './week/closeDays.ts';
import { planWeek, type Week } from './week/planWeek.ts';
import { closedOnNote } from './words/noteWords.ts';

const UNKNOWN = /^(?:不明|未確認|未定|要確認|情報なし|unknown|n\/a|[?？])$/i;

const known = (cell: string) => (UNKNOWN.test(cell) ? '' : cell);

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
    ...blame('closedDays', () => parseClosedCell(known(closedCell))),
  ];
  const groups = rules.flatMap(rule => rule.group ?? []);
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
      hours: WEEKDAYS.flatMap(day =>
        toTimeSpans(week[day]).map(span => ({ day, ...span })),
      ),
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
  const isLikeSunday = () =>
    week.holiday.length > 0 && isDeepStrictEqual(week.holiday, week[SUNDAY]);
  return groups.some(group => group.workdays) && isLikeSunday()
    ? spoken.add('holiday')
    : spoken;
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
  const inLanguage = (language: keyof Bilingual) => [
    ...new Set(notes.map(note => note[language])),
  ];
  return notes.length > 0
    ? { en: inLanguage('en').join(' '), ja: inLanguage('ja').join('') }
    : undefined;
}
