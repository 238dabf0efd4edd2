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

const NO_DAYS: DayList = { days: [] };

/** selection := exclusion list? | list (exclusion | "(" exclusion ")")? */
export function parseDays(tokens: TokenStream): DaySelection | undefined {
  if (!tokens.sees('days') && !tokens.sees('except')) return undefined;

  const before = tokens.attempt(parseExclusion);
  const list = parseDayList(tokens);
  if (before) return { ...(list ?? NO_DAYS), excluded: before };
  return (
    list && { ...list, excluded: tokens.attempt(parseLaterExclusion) ?? [] }
  );
}

/** list := days (to days)? (and? list)? */
function parseDayList(tokens: TokenStream): DayList | undefined {
  const start = tokens.position;
  const first = tokens.take('days');
  if (!first) return undefined;

  const last = tokens.attempt(() => tokens.take('to') && tokens.take('days'));
  const days = last
    ? (rangeBetween(first, last) ?? tokens.fail(start))
    : first.days;
  if (last) tokens.take('until');

  const rest =
    tokens.attempt(() => {
      tokens.skip('and');
      return parseDayList(tokens);
    }) ?? NO_DAYS;
  return {
    days: [...new Set([...days, ...rest.days])],
    workdays: first.workdays ?? rest.workdays,
    daily: first.daily && rest === NO_DAYS,
  };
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
