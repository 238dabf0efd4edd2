import { MINUTES_PER_DAY } from '@cheap-eats/domain';
import { nextAfter, NOON, type Span } from '../spans.ts';
import type { Time } from '../words/tokens.ts';

const LAST_HOUR = 35;
const EVENING = 19 * 60;

export const isRealTime = ({ hour, minute }: Time) =>
  hour <= LAST_HOUR && minute < 60;

/** Whether it could be on either side of noon. */
export const lacksHalf = ({ half, hour, nextDay, style }: Time) =>
  !half && !nextDay && style !== 'padded' && hour >= 1 && hour <= 12;

export function minutesOf({ hour, minute, half, nextDay }: Time): number {
  const hours = half ? (hour % 12) + (half === 'pm' ? 12 : 0) : hour;
  return hours * 60 + minute + (nextDay && hours < 24 ? MINUTES_PER_DAY : 0);
}

/** Undefined where the times are impossible, or could be read in two ways. */
export function spanBetween(
  from: Time,
  to: Time,
  inEnglish: boolean,
): Span | undefined {
  const open = openingMinutes(from, to);
  if (open === undefined || open >= MINUTES_PER_DAY) return undefined;
  const close = closingMinutes(from, open, to, inEnglish);
  return close === undefined ? undefined : { open, close };
}

/** In "5–10 PM" the one PM serves both ends, but "9–10 PM" may start in the morning. */
function openingMinutes(from: Time, to: Time): number | undefined {
  if (!lacksHalf(from) || !to.half || to.style === 'prefixed') {
    return minutesOf(from);
  }

  const shared = minutesOf({ ...from, half: to.half });
  if (shared < minutesOf(to)) return shared < EVENING ? shared : undefined;
  return to.half === 'pm' ? minutesOf(from) : undefined;
}

function closingMinutes(
  from: Time,
  open: number,
  to: Time,
  inEnglish: boolean,
): number | undefined {
  const plain = minutesOf(to);
  if (plain > open) return isUnclearTwelve(to, open) ? undefined : plain;
  if (plain === open && !(from.half && lacksHalf(to))) {
    return nextAfter(open, plain);
  }
  if (!lacksHalf(to)) return closingAfter(open, to);

  // As in 午後5時〜10時.
  if (from.half === 'pm') {
    return plain + NOON > open ? plain + NOON : nextAfter(open, plain);
  }
  const mayMeanAfternoon =
    from.half === 'am' ||
    (lacksHalf(from) && (inEnglish || to.style === 'bare'));
  return mayMeanAfternoon ? undefined : closingAfter(open, to);
}

/** Without 翌, 17:00-10:00 is likelier a 12-hour clock, and 22:00-17:00 a slip. */
export function closingAfter(open: number, time: Time): number | undefined {
  const plain = minutesOf(time);
  if (plain > open) return plain;
  const mayMeanEvening =
    lacksHalf(time) && time.hour >= 8 && plain + NOON > open;
  return mayMeanEvening || plain >= NOON ? undefined : nextAfter(open, plain);
}

/** People write 午後12時 for midnight as well as for noon. */
const isUnclearTwelve = (to: Time, open: number) =>
  to.hour === 12 &&
  to.half === 'pm' &&
  (to.style === 'prefixed' || NOON - open <= 120);
