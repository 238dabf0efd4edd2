import { type DayKind, isWeekday, weekdayRange } from '../days.ts';
import type { Token } from '../words/tokens.ts';
import type { TokenStream } from './TokenStream.ts';

interface DayList {
  days: readonly DayKind[];
  /** It says 平日, which leaves out holidays. */
  workdays?: boolean;
  /** It says 毎日, which takes in holidays without naming them. */
  daily?: boolean;
}

/** With no `days`, it is every day in question but the `excluded`. */
export interface DaySelection extends DayList {
  excluded: readonly DayKind[];
}

/** selection := exclusion list? | list (exclusion | "(" exclusion ")")? */
export function parseDays(tokens: TokenStream): DaySelection | undefined {
  const announced = tokens.sees('except', 'days') && tokens.take('except');
  const list = parseDayList(tokens);
  if (!list) return undefined;
  return announced || tokens.take('excepted')
    ? { excluded: list.days, days: [], ...parseDayList(tokens) }
    : { excluded: tokens.attempt(parseLaterExclusion) ?? [], ...list };
}

/** list := range (and* range)* */
function parseDayList(tokens: TokenStream): DayList | undefined {
  let list = parseRange(tokens);
  while (list) {
    const next = tokens.attempt(parseNextRange);
    if (!next) break;
    list = {
      days: [...new Set([...list.days, ...next.days])],
      workdays: list.workdays ?? next.workdays,
    };
  }
  return list;
}

function parseNextRange(tokens: TokenStream) {
  tokens.skip('and');
  return parseRange(tokens);
}

/** range := days (to days until?)? */
function parseRange(tokens: TokenStream): DayList | undefined {
  const start = tokens.position;
  const first = tokens.take('days');
  if (!first) return undefined;

  const last = tokens.attempt(() => tokens.take('to') && tokens.take('days'));
  if (!last) {
    return { days: first.days, workdays: first.workdays, daily: first.daily };
  }
  tokens.take('until');
  return { days: rangeBetween(first, last) ?? tokens.fail(start) };
}

function rangeBetween(first: Token<'days'>, last: Token<'days'>) {
  const ends = [...first.days, ...last.days];
  const [from, to] = ends.filter(isWeekday);
  return ends.length === 2 && from !== undefined && to !== undefined
    ? weekdayRange(from, to)
    : undefined;
}

/** exclusion := except list | list excepted */
function parseExclusion(tokens: TokenStream) {
  const announced = tokens.take('except');
  const list = parseDayList(tokens);
  return announced || tokens.take('excepted') ? list?.days : undefined;
}

function parseLaterExclusion(tokens: TokenStream) {
  const bracket = tokens.take('(');
  tokens.skip('and', 'aside');
  const days = parseExclusion(tokens);
  return !bracket || tokens.take(')') ? days : undefined;
}

export function selectDays(
  { days, excluded }: DaySelection,
  within: readonly DayKind[],
) {
  return (days.length > 0 ? days : within).filter(
    day => !excluded.includes(day),
  );
}
