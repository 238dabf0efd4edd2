import {
  MINUTES_PER_DAY,
  type OpeningPeriod,
  type TimeSpan,
  type Weekday,
  toClockTime,
  toMinutes,
} from '@cheap-eats/domain';
import { refuse } from '../problems.ts';

export const NOON = MINUTES_PER_DAY / 2;

/** In minutes from the start of the day on which it opens, so 26:00 follows 18:00. */
export interface Span {
  open: number;
  close: number;
  lastOrder?: number;
}

/** The first time after `start` at which the clock shows `minutes`. */
export const nextAfter = (start: number, minutes: number) =>
  minutes > start ? minutes : minutes + MINUTES_PER_DAY;

export const overlap = (a: Span, b: Span) =>
  a.open < b.close && b.open < a.close;

export const holds = (span: Span, minutes: number) =>
  span.open < minutes && minutes <= span.close;

/** Sorts, and joins spans that overlap. Spans that only touch keep their own last orders. */
export function toTimeSpans(spans: readonly Span[]): TimeSpan[] {
  const joined: Span[] = [];
  const sorted = spans.toSorted((a, b) => a.open - b.open || b.close - a.close);
  for (const { open, close, lastOrder } of sorted) {
    const last = joined.at(-1);
    if (!last || last.close <= open) joined.push({ open, close, lastOrder });
    else if (close === last.close) last.lastOrder ??= lastOrder;
    else if (close > last.close) Object.assign(last, { close, lastOrder });
  }
  const latest = joined.pop();
  return latest ? [...joined, ...splitAtNoon(latest)].map(toTimeSpan) : [];
}

/** A period holds 24 hours at most, so 0時から翌2時 takes two. */
function splitAtNoon(span: Span): Span[] {
  const { open, close, lastOrder = close } = span;
  const needsTwo =
    close - open > MINUTES_PER_DAY && open < NOON && lastOrder > NOON;
  return needsTwo
    ? [
        { open, close: NOON },
        { ...span, open: NOON },
      ]
    : [span];
}

/** Checks spans that came as data, and puts them as text would have. */
export const tidyTimeSpans = (spans: readonly TimeSpan[]) =>
  toTimeSpans(spans.map(toSpan));

export const toPeriods = (day: Weekday, spans: TimeSpan[]): OpeningPeriod[] =>
  spans.map(span => ({ day, ...span }));

function toTimeSpan({ open, close, lastOrder }: Span): TimeSpan {
  const span: TimeSpan = { open: toClockTime(open), close: toClockTime(close) };
  if (close - open > MINUTES_PER_DAY) {
    refuse(`the hours from ${span.open} run for over 24 hours`);
  }
  if (lastOrder !== undefined) span.lastOrder = toClockTime(lastOrder);
  return span;
}

function toSpan(times: TimeSpan): Span {
  const open = toMinutes(times.open);
  const span = { open, close: nextAfter(open, toMinutes(times.close)) };
  if (times.lastOrder === undefined) return span;

  const lastOrder = nextAfter(open, toMinutes(times.lastOrder));
  if (!holds(span, lastOrder)) {
    refuse(
      `the last order at ${times.lastOrder} is outside ${times.open}-${times.close}`,
    );
  }
  return { ...span, lastOrder };
}
