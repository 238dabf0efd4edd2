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

const MARKS = ['(', ')', 'break', 'aside'] as const;
const LONE_WORDS = [...MARKS, 'otherDays', 'nonstop'] as const;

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
  | { kind: (typeof MARKS)[number] | 'otherDays' };

export type Phrase = Content & { text: string };

export const isMark = ({ kind }: Phrase) => MARKS.some(mark => mark === kind);

/** Splits an hours cell into phrases. What governs what is settled later. */
export function parsePhrases(cell: string): Phrase[] {
  const tokens = new TokenStream(cell);
  const phrases: Phrase[] = [];
  while (true) {
    tokens.skip('and', 'open');
    if (tokens.done) return phrases;
    const start = tokens.position;
    if (tokens.sees('takeaway')) {
      skipTakeaway(tokens, phrases);
      continue;
    }
    const content = parseContent(tokens) ?? tokens.fail(start);
    const phrase = { text: tokens.textSince(start), ...content };
    if (phrase.kind === 'days' && awaitsDays(phrases.at(-1))) {
      phrases.splice(-1, 0, phrase);
    } else phrases.push(phrase);
  }
}

/** As in "until 21:00 on Sundays". */
const awaitsDays = (phrase?: Phrase) =>
  (phrase?.kind === 'opens' || phrase?.kind === 'closes') &&
  / on$/i.test(phrase.text);

/** Takeaway hours that trail those of the tables say nothing of when one can sit down. */
function skipTakeaway(tokens: TokenStream, before: Phrase[]): void {
  const start = tokens.position;
  const previous = before.findLast(phrase => !isMark(phrase))?.kind;
  tokens.skip('takeaway', 'and');
  const hours = tokens.attempt(parseSpan) ?? parseOneEnd(tokens);
  tokens.skip('open');
  const trails =
    (previous === 'span' || previous === 'lastOrder') &&
    (tokens.done || tokens.sees(')'));
  if (!hours || !trails) tokens.fail(start);
}

function parseContent(tokens: TokenStream): Content | undefined {
  const lone = LONE_WORDS.find(kind => tokens.take(kind));
  if (lone) return { kind: lone };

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
