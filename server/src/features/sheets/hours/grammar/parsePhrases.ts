import type { Meal } from '../words/tokens.ts';
import type { Closing } from './closings.ts';
import { parseClosedRemark } from './parseClosedRemark.ts';
import { type DaySelection, parseDays } from './parseDays.ts';
import { parseLastOrders, takeLastOrderMark } from './parseLastOrders.ts';
import {
  parseOneEnd,
  parsePause,
  parseSpan,
  type Timing,
} from './parseTimes.ts';
import { TokenStream } from './TokenStream.ts';

const MARKS = ['(', ')', 'break', 'aside', 'otherDays'] as const;

export interface DaysPhrase extends DaySelection {
  kind: 'days';
  /** It says "only" or "except". */
  limits: boolean;
  /** Its hours come on top of the others. */
  adds?: boolean;
}

type Content =
  | Timing
  | DaysPhrase
  | { kind: 'meal'; meal: Meal }
  | { kind: 'closed'; closings: Closing[] }
  | { kind: (typeof MARKS)[number] };

export type Phrase = Content & { text: string };

/** Splits an hours cell into phrases. What governs what is settled later. */
export function parsePhrases(cell: string): Phrase[] {
  const tokens = new TokenStream(cell);
  const phrases: Phrase[] = [];
  while (true) {
    tokens.skip('and', 'open');
    if (tokens.done) return phrases;
    const start = tokens.position;
    const content = parseContent(tokens) ?? tokens.fail(start);
    phrases.push({ text: tokens.textSince(start), ...content });
  }
}

function parseContent(tokens: TokenStream): Content | undefined {
  const mark = MARKS.find(kind => tokens.take(kind));
  if (mark) return { kind: mark };

  const timing =
    tokens.attempt(parsePause) ??
    tokens.attempt(parseOpenSpan) ??
    tokens.attempt(parseOneEnd) ??
    tokens.attempt(parseLastOrders);
  if (timing) return timing;

  const closings = parseClosedRemark(tokens);
  if (closings) return { kind: 'closed', closings };

  const meal = tokens.take('meal')?.meal;
  return meal ? { kind: 'meal', meal } : parseDaysPhrase(tokens);
}

function parseOpenSpan(tokens: TokenStream): Timing | undefined {
  const span = parseSpan(tokens);
  if (span && takeLastOrderMark(tokens)) span.lastOrder = span.close;
  return span && { kind: 'span', span };
}

function parseDaysPhrase(tokens: TokenStream): DaysPhrase | undefined {
  const onlyBefore = tokens.take('only');
  const selection = parseDays(tokens);
  if (!selection) return undefined;
  const only = onlyBefore ?? tokens.take('only');
  tokens.take('open');
  return {
    kind: 'days',
    ...selection,
    limits: Boolean(only) || selection.days.length === 0,
  };
}
