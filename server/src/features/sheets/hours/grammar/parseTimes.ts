import { MINUTES_PER_DAY } from '@cheap-eats/domain';
import { quote, refuse } from '../../problems.ts';
import type { Span } from '../spans.ts';
import type { Time } from '../words/tokens.ts';
import { isRealTime, lacksHalf, spanBetween } from './clock.ts';
import type { TokenStream } from './TokenStream.ts';

export interface TypedSpan extends Span {
  /** Written with AM or PM, so a later time that says neither may be either. */
  twelveHour?: boolean;
  /** Neither end says on which side of noon it is. */
  lacksHalf?: boolean;
}

export type Timing =
  | { kind: 'span'; span: TypedSpan }
  | { kind: 'pause'; span: Span }
  | { kind: 'opens' | 'closes'; time: Time }
  | { kind: 'nonstop' }
  | { kind: 'lastOrder'; times: Time[]; forDrinks?: boolean }
  | { kind: 'beforeClose'; minutes: number };

export function parseTime(tokens: TokenStream): Time | undefined {
  const time = tokens.take('time');
  if (time && !isRealTime(time)) {
    refuse(`${quote(time.text)} is not a time of day`);
  }
  return time;
}

/** span := allDay | from? time link time until? */
export function parseSpan(tokens: TokenStream): TypedSpan | undefined {
  if (tokens.take('allDay')) return { open: 0, close: MINUTES_PER_DAY };

  const start = tokens.position;
  tokens.take('from');
  const saysOpens = tokens.follows('from', 'open');
  const from = parseTime(tokens);
  const to = from && takeLink(tokens, saysOpens) && parseTime(tokens);
  if (!to) return undefined;

  tokens.take('until');
  const span =
    spanBetween(from, to, tokens.inEnglish) ??
    refuse(
      `${quote(tokens.textSince(start))} is unclear: write it like 17:00-02:00`,
    );
  return {
    twelveHour: Boolean(from.half ?? to.half),
    lacksHalf: lacksHalf(from) && lacksHalf(to),
    ...span,
  };
}

/** A dash, or the words of "OPEN 11:00 CLOSE 22:00" and "11:00開店 22:00閉店". */
function takeLink(tokens: TokenStream, saysOpens: boolean): boolean {
  const isWorded = saysOpens || (tokens.take('from') ?? tokens.take('open'));
  const hasDash = tokens.take('to') !== undefined;
  // Beside whole ranges, 土日は10:00開店、21:00閉店 moves two ends and keeps any break.
  if (!isWorded || (!hasDash && tokens.has('to'))) return hasDash;

  tokens.skip('and', 'until');
  return hasDash || tokens.follows('until') || tokens.sees('time', 'until');
}

/** pause := (pause | closed | except) span | span (pause | closed | excepted) */
export function parsePause(tokens: TokenStream): Timing | undefined {
  const before =
    tokens.take('pause') ?? tokens.take('closed') ?? tokens.take('except');
  const span = tokens.sees('allDay') ? undefined : parseSpan(tokens);
  if (!span) return undefined;
  if (before) return { kind: 'pause', span };

  const after =
    tokens.take('pause') ?? tokens.take('closed') ?? tokens.take('excepted');
  // Otherwise the word belongs to what follows, as in 11:00-22:00 定休日 月曜.
  const endsThere =
    tokens.done ||
    tokens.sees(')') ||
    (tokens.sees('break') && !after?.text.endsWith('日'));
  return after && endsThere ? { kind: 'pause', span } : undefined;
}

/** oneEnd := to time until? | time until | from time | time (to | from) */
export function parseOneEnd(tokens: TokenStream): Timing | undefined {
  const before = tokens.take('to') ?? tokens.take('from');
  const time = parseTime(tokens);
  if (!time) return undefined;
  if (tokens.take('until') || before?.kind === 'to') {
    return { kind: 'closes', time };
  }
  return before || tokens.take('to') || tokens.take('from')
    ? { kind: 'opens', time }
    : undefined;
}
