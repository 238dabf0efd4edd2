import type { Closing } from './closings.ts';
import { parseClosedList, parseShift } from './parseClosed.ts';
import { parseMealLimit } from './parseClosedRemark.ts';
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
        parseList(tokens, closings.at(-1))),
    );
  }
}

function parseOpenDaily(tokens: TokenStream): Closing[] | undefined {
  const openFirst = tokens.take('open');
  const isDaily =
    tokens.take('days')?.daily && (openFirst ?? tokens.take('open'));
  return isDaily ? [{ kind: 'never' }] : undefined;
}

/** Outside brackets, 月曜、日曜の夜 may shut all of Monday, so only one day is accepted. */
function parseClosedMeal(tokens: TokenStream): Closing[] | undefined {
  const isSetApart = tokens.sees('meal') || tokens.follows('(', 'aside');
  const limit = parseMealLimit(tokens, { closedIsImplied: true });
  return limit && (isSetApart || limit.days.length === 1) ? [limit] : undefined;
}

function parseList(tokens: TokenStream, previous?: Closing): Closing[] {
  const start = tokens.position;
  // Brackets after a weekday narrow it, as in 水曜（夏季） and 日曜（不定休）.
  const isAddition =
    tokens.sees('note') && /他|あり|有/.test(tokens.peek()?.text ?? '');
  if (tokens.follows('(') && previous?.kind === 'weekday' && !isAddition) {
    tokens.fail();
  }

  const announced = tokens.take('except');
  const list = parseClosedList(tokens) ?? tokens.fail(start);
  const isException = announced ?? tokens.take('excepted');

  // 無休（元日を除く） closes on that day, but 月曜（元日を除く） would open on it.
  const isOtherwiseOpen =
    previous?.kind === 'never' || tokens.sees('neverClosed');
  if (isException && !isOtherwiseOpen) tokens.fail(start);
  const saysNever = isOtherwiseOpen || list[0]?.kind === 'never';
  if (saysNever && !announced && list.some(({ kind }) => kind === 'weekday')) {
    tokens.fail(start);
  }

  tokens.take('closed');
  parseShift(tokens, list);
  return list;
}
