import { DAY_KINDS } from '../days.ts';
import type { Closing } from './closings.ts';
import { parseClosedList, parseShift } from './parseClosed.ts';
import { isYearly, parseMealLimit } from './parseClosedRemark.ts';
import { TokenStream } from './TokenStream.ts';

/** In the closed-days cell, whatever is named is closed. */
export function parseClosedCell(cell: string): Closing[] {
  const tokens = new TokenStream(cell);
  const closings: Closing[] = [];
  while (true) {
    tokens.skip('(', ')', 'and', 'break', 'aside', 'closed', 'only');
    if (tokens.done) return closings;
    closings.push(
      ...(tokens.attempt(parseOpenDaily) ??
        tokens.attempt(parseClosedMeal) ??
        parseList(tokens, closings)),
    );
  }
}

function parseOpenDaily(tokens: TokenStream): Closing[] | undefined {
  const isDaily =
    tokens.take('open') && tokens.take('days')?.days === DAY_KINDS;
  return isDaily ? [{ kind: 'never' }] : undefined;
}

/** Outside brackets, 月曜、日曜の夜 may shut all of Monday, so only one day is accepted. */
function parseClosedMeal(tokens: TokenStream): Closing[] | undefined {
  const isSetApart =
    tokens.sees('meal') || ['(', 'aside'].includes(tokens.peek(-1)?.kind ?? '');
  const limit = parseMealLimit(tokens, { closedIsImplied: true });
  return limit && (isSetApart || limit.days.length === 1) ? [limit] : undefined;
}

function parseList(tokens: TokenStream, earlier: Closing[]): Closing[] {
  const start = tokens.position;
  const announced = tokens.take('except');
  const list = parseClosedList(tokens) ?? tokens.fail(start);
  const isException = announced ?? tokens.take('excepted');
  const all = [...earlier, ...list];

  // 無休（元日を除く） closes on that day, but 月曜（元日を除く） would open on it.
  const never = all.some(closing => closing.kind === 'never');
  if (isException && !never) tokens.fail(start);
  if (
    never &&
    !announced &&
    list.filter(closing => !isYearly(closing)).length > 4
  )
    tokens.fail(start);

  tokens.take('closed');
  parseShift(tokens, list);
  return list;
}
