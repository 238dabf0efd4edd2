import type { PlainDate } from '../records/index.ts';
import { daysBetween } from '../time/index.ts';
import type { Streak } from './records.ts';

/** A streak stays alive through the day after its last log. */
export function computeStreak(
  eatenOn: readonly PlainDate[],
  today: PlainDate,
): Streak {
  const { lastRun, longest, lastDate } = measureRuns(eatenOn);
  const isAlive = lastDate !== null && daysBetween(lastDate, today) <= 1;
  return { current: isAlive ? lastRun : 0, longest, lastDate };
}

/** The runs of consecutive days among dates in any order, repeats included. */
export function measureRuns(dates: readonly PlainDate[]) {
  let lastRun = 0;
  let longest = 0;
  let lastDate: PlainDate | null = null;
  for (const date of Array.from(new Set(dates)).sort()) {
    const continues = lastDate !== null && daysBetween(lastDate, date) === 1;
    lastRun = continues ? lastRun + 1 : 1;
    longest = Math.max(longest, lastRun);
    lastDate = date;
  }
  return { lastRun, longest, lastDate };
}
