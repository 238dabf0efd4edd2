import { WEEKDAYS } from '@cheap-eats/domain';
import { quote, refuse } from '../../problems.ts';
import { weekdayAt } from '../days.ts';
import { applyShift, type Closing, closingOn } from './closings.ts';
import { parseDates } from './parseDates.ts';
import { parseDays, selectDays } from './parseDays.ts';
import type { TokenStream } from './TokenStream.ts';

const DENIABLE = ['days', 'date', 'season', 'note', 'nthWeekday'] as const;

/** closedList := item (and? item | shift)* */
export function parseClosedList(tokens: TokenStream): Closing[] | undefined {
  const list: Closing[] = [];
  for (
    let items = parseItem(tokens);
    items;
    items = tokens.attempt(parseNextItem)
  ) {
    list.push(...items);
    parseShift(tokens, list);
  }
  return list.length > 0 ? list : undefined;
}

export function parseShift(tokens: TokenStream, list: Closing[]): void {
  const shift = tokens.attempt(() => {
    tokens.skip('break', 'and', 'aside');
    const bracket = tokens.take('(');
    tokens.skip('aside', 'and');
    const words = tokens.take('shift');
    return !bracket || tokens.take(')') ? words : undefined;
  });
  if (shift) applyShift(list, shift);
}

function parseNextItem(tokens: TokenStream) {
  tokens.skip('and');
  return parseItem(tokens);
}

function parseItem(tokens: TokenStream): Closing[] | undefined {
  return (
    parseNever(tokens) ??
    parseNote(tokens) ??
    parseSeason(tokens) ??
    parseDates(tokens) ??
    parseNth(tokens) ??
    parseWeekly(tokens)
  );
}

export function parseNever(tokens: TokenStream): Closing[] | undefined {
  if (!tokens.sees('neverClosed')) return undefined;

  // 年末年始無休 and お盆休みなし deny a closure that has just been read.
  const back = tokens.follows('closed') ? -2 : -1;
  if (DENIABLE.some(kind => tokens.peek(back)?.kind === kind)) {
    tokens.fail(tokens.position + back);
  }
  tokens.take('neverClosed');
  return [{ kind: 'never' }];
}

export function parseNote(tokens: TokenStream): Closing[] | undefined {
  // 日曜不定休 closes on some Sundays, not on all.
  if (tokens.follows('days') && /^不定休?$/.test(tokens.peek()?.text ?? '')) {
    tokens.fail(tokens.position - 1);
  }
  const note = tokens.take('note')?.note;
  return note && [{ kind: 'note', note }];
}

function parseWeekly(tokens: TokenStream): Closing[] | undefined {
  const selection = parseDays(tokens);
  const shift = selection?.excluded.includes('holiday') ? 'open' : undefined;
  return (
    selection &&
    selectDays(selection, WEEKDAYS).map(day => closingOn(day, shift))
  );
}

function parseNth(tokens: TokenStream): Closing[] | undefined {
  const words = tokens.take('nthWeekday');
  if (!words) return undefined;

  const { day, nths, text } = words;
  const next = tokens.peek(tokens.sees('and') ? 1 : 0);
  if (
    next?.kind === 'days' &&
    next.days[0] === weekdayAt(day + 1) &&
    !/毎週|every/i.test(next.text)
  ) {
    refuse(
      `${quote(next.text)} after ${quote(text)} may be every week or only that week: write 毎週 (every) or its number`,
    );
  }
  return nths.map(nth => ({ kind: 'nthWeekday', day, nth }));
}

/** season := words ("("? dates ")"?)? */
function parseSeason(tokens: TokenStream): Closing[] | undefined {
  const season = tokens.take('season');
  if (!season) return undefined;

  const dates = tokens.attempt(() => {
    const bracket = tokens.take('(');
    const closures = parseDates(tokens);
    return !bracket || tokens.take(')') ? closures : undefined;
  });
  const note: Closing = { kind: 'note', note: season.note };
  return (
    dates ??
    (season.surely ? [{ kind: 'dates', ...season.surely }, note] : [note])
  );
}
