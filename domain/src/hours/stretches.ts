import type { Schedule, TimeSpan } from '../records/index.ts';
import { calendarDay } from '../time/calendarDay.ts';
import { MINUTES_PER_DAY, toMinutes } from '../time/clockTime.ts';
import { spansStartingOn } from './daySpans.ts';

/** Unbroken opening, in minutes from a midnight. */
interface Stretch {
  open: number;
  /** Equal to `close` when no last order is known. */
  lastOrder: number;
  close: number;
}

const nextAfter = (start: number, minute: number) =>
  minute > start ? minute : minute + MINUTES_PER_DAY;

export function toStretch(span: TimeSpan, daysAhead: number): Stretch {
  const midnight = daysAhead * MINUTES_PER_DAY;
  const open = midnight + toMinutes(span.open);
  const close = nextAfter(open, midnight + toMinutes(span.close));
  const lastOrder = span.lastOrder
    ? Math.min(close, nextAfter(open, midnight + toMinutes(span.lastOrder)))
    : close;
  return { open, lastOrder, close };
}

const byOpening = (a: Stretch, b: Stretch) => a.open - b.open;

/** Only the latest last order survives: lunch's is no end when service goes on. */
function merge(stretches: Stretch[]): Stretch[] {
  const merged: Stretch[] = [];
  let current: Stretch | undefined;
  for (const next of stretches.sort(byOpening)) {
    if (current && next.open <= current.close) {
      current.close = Math.max(current.close, next.close);
      current.lastOrder = Math.max(current.lastOrder, next.lastOrder);
    } else {
      current = next;
      merged.push(next);
    }
  }
  return merged;
}

/**
 * A place's openings from the day before `dayNumber` to `daysAhead` after it,
 * in order, counted from that day's first minute.
 */
export function stretchesAround(
  schedule: Schedule,
  dayNumber: number,
  daysAhead: number,
): Stretch[] {
  const stretches: Stretch[] = [];
  for (let offset = -1; offset <= daysAhead; offset++) {
    const day = calendarDay(dayNumber + offset);
    for (const span of spansStartingOn(schedule, day)) {
      stretches.push(toStretch(span, offset));
    }
  }
  return merge(stretches);
}
