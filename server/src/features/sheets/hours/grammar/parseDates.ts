import type { Closure } from '@cheap-eats/domain';
import { isMonthDay, monthDay } from '../../cells/months.ts';
import type { TokenStream } from './TokenStream.ts';

/** dates := date (to date)? (and dates)? where a later date may leave out its month. */
export function parseDates(tokens: TokenStream): Closure[] | undefined {
  if (!tokens.sees('date')) return undefined;

  const start = tokens.position;
  let month: number | undefined;

  function parseDate(): string | undefined {
    const date = tokens.take('date');
    const day = date?.day ?? (month && takeBareNumber(tokens));
    if (day === undefined) return undefined;
    month = date?.month ?? month ?? tokens.fail(start);
    const text = monthDay(month, day);
    return isMonthDay(text) ? text : tokens.fail(start);
  }

  const closures: Closure[] = [];
  for (
    let from = parseDate();
    from;
    from = tokens.attempt(() => tokens.take('and') && parseDate())
  ) {
    const isRange = tokens.take('to');
    const end = tokens.peek();
    const to = isRange ? (parseDate() ?? tokens.fail(start)) : from;
    // 12/30-3 names no month to wrap into.
    if (to < from && !(end?.kind === 'date' && end.month)) tokens.fail(start);
    tokens.take('until');
    closures.push({ kind: 'dates', from, to });
  }
  return closures.length > 0 ? closures : undefined;
}

const takeBareNumber = (tokens: TokenStream) =>
  tokens.attempt(() => {
    const number = tokens.take('time');
    return number?.style === 'bare' ? number.hour : undefined;
  });
