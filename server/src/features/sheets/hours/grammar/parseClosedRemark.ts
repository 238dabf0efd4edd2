import { WEEKDAYS } from '@cheap-eats/domain';
import type { Closing, MealLimit } from './closings.ts';
import {
  parseClosedList,
  parseNever,
  parseNote,
  parseShift,
} from './parseClosed.ts';
import { parseDays, selectDays } from './parseDays.ts';
import type { TokenStream } from './TokenStream.ts';

const isYearly = ({ kind }: Closing) =>
  kind === 'dates' || kind === 'note' || kind === 'never';

/** Closed days among opening hours, where a word must say that they are closed. */
export function parseClosedRemark(tokens: TokenStream): Closing[] | undefined {
  const remark = parseNever(tokens) ?? parseNote(tokens);
  if (remark) return remark;

  const limit = tokens.attempt(() =>
    parseMealLimit(tokens, { closedIsImplied: false }),
  );
  if (limit) return [limit];
  return tokens.attempt(parseClosedFirst) ?? tokens.attempt(parseClosedLast);
}

/** mealLimit := meal days closed | days meal (closed | only) */
export function parseMealLimit(
  tokens: TokenStream,
  { closedIsImplied }: { closedIsImplied: boolean },
): MealLimit | undefined {
  const start = tokens.position;
  const mealFirst = tokens.take('meal');
  const selection = parseDays(tokens);
  const meal = (mealFirst ?? tokens.take('meal'))?.meal;
  if (!selection || !meal) return undefined;

  const only = !mealFirst && tokens.take('only') !== undefined;
  const isStated = only || tokens.take('closed') || tokens.take('neverClosed');
  if (only) tokens.take('open');
  if (!isStated && (!closedIsImplied || tokens.sees('only'))) return undefined;
  const days = selectDays(selection, WEEKDAYS);
  return { kind: 'mealLimit', days, meal, only, text: tokens.textSince(start) };
}

/** As in "定休日: 月曜" and "except Jan 1". */
function parseClosedFirst(tokens: TokenStream): Closing[] | undefined {
  const start = tokens.position;
  const keyword = tokens.take('closed') ?? tokens.take('except');
  tokens.skip('break');
  const list = keyword && parseClosedList(tokens);
  if (!list || list.every(isYearly)) return list;
  if (keyword.kind === 'except') return undefined;

  // In 定休日 水、土日 10:00-22:00, the hours claim some of the days.
  return tokens.sees('time') || tokens.sees('allDay')
    ? tokens.fail(start)
    : list;
}

/** As in "月曜定休", "Sun: Closed" and "元日を除く". */
function parseClosedLast(tokens: TokenStream): Closing[] | undefined {
  const start = tokens.position;
  const followsTime = tokens.follows('time');
  const list = parseClosedList(tokens);
  if (!list) return undefined;
  if (list.every(isYearly) && tokens.take('excepted')) return list;

  tokens.take('only');
  const isApart = tokens.take('break') ?? tokens.take('and');
  if (!tokens.take('closed')) return undefined;
  if (isApart && !tokens.done && !tokens.sees('break')) return undefined;

  // In 11:00-22:00 Mon-Fri, Sun closed, the hours claim some of the days.
  if (followsTime && list.filter(({ kind }) => kind === 'weekday').length > 3) {
    tokens.fail(start);
  }
  parseShift(tokens, list);
  return list;
}
