import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { deriveMealTimes } from '../src/index.ts';
import * as arbitrary from './arbitraries.ts';
import { at } from './cities.ts';
import { DAY, timeline } from './referenceHours.ts';
import { inTokyo, mealsOf } from './referenceMeals.ts';

const WEEK = 7 * DAY;

/** For each minute, how long until the timeline passes a test. Capped at a week. */
function waits(line, passes) {
  const wait = Array(line.length).fill(WEEK);
  for (let minute = line.length - 2; minute >= 0; minute--) {
    wait[minute] = passes(line[minute + 1])
      ? 1
      : Math.min(WEEK, wait[minute + 1] + 1);
  }
  return wait;
}

function expectedWeek(schedule, start) {
  const line = timeline(schedule, start, 15);
  const opens = waits(line, state => state === 'serving');
  const stops = waits(line, state => state !== 'serving');
  const closes = waits(line, state => state === 'shut');
  return line.slice(0, WEEK).map((state, i) => {
    if (state !== 'serving') {
      return `${state} opens ${opens[i]}`;
    }
    return closes[i] === WEEK ? 'always' : `${stops[i]} closes ${closes[i]}`;
  });
}

function summarize({ kind, opens, closes, lastOrder }) {
  const wait = Math.min(WEEK, opens?.inMinutes ?? WEEK);
  switch (kind) {
    case 'alwaysOpen':
      return 'always';
    case 'unknown':
    case 'closed':
      return `shut opens ${wait}`;
    case 'lastOrderPassed':
      return `finishing opens ${wait}`;
    default:
      return `${(lastOrder ?? closes).inMinutes} closes ${closes.inMinutes}`;
  }
}

// Each zone's own week holds its change of clocks.
describe.each([
  ['Asia/Tokyo', '2027-01-04', -540],
  ['Europe/Paris', '2027-03-25', -60],
  ['Pacific/Auckland', '2027-04-01', -780],
  ['America/New_York', '2027-03-11', 300],
  ['America/Los_Angeles', '2027-11-02', 420],
])('on a phone in %s', (zone, ownWeek, offset) => {
  afterEach(() => vi.unstubAllEnvs());

  function loadDomain() {
    vi.stubEnv('TZ', zone);
    vi.resetModules();
    expect(new Date(ownWeek).getTimezoneOffset()).toBe(offset);
    return import('../src/index.ts');
  }

  it('agrees with the reference on every minute of a week', async () => {
    const { openStateAt } = await loadDomain();
    for (const start of [ownWeek, ...arbitrary.WEEK_STARTS]) {
      const midnight = at(`${start}T00:00`);
      const agrees = schedule =>
        expectedWeek(schedule, start).forEach((expected, minute) => {
          const now = midnight + minute * 60_000;
          const actual = summarize(openStateAt(schedule, now));
          if (actual !== expected) {
            expect(actual, JSON.stringify(inTokyo(now))).toBe(expected);
          }
        });
      fc.assert(fc.property(arbitrary.schedule, agrees), { numRuns: 3 });
    }
  });

  it('reads the clock as Tokyo does', async () => {
    const { japanMoment, instantInJapan, toClockTime } = await loadDomain();
    for (let minute = 0; minute < WEEK; minute += 30) {
      const now = at(`${ownWeek}T00:00`) + minute * 60_000;
      const { date, minuteOfDay } = japanMoment(now + 59_999);
      const time = toClockTime(minuteOfDay);
      expect({ date, time }).toEqual(inTokyo(now));
      expect(instantInJapan(date, time)).toBe(now);
    }
  });
});

it('derives the meals that any open minute falls in', () => {
  fc.assert(
    fc.property(arbitrary.schedule, ({ hours }) => {
      expect(deriveMealTimes(hours)).toEqual(mealsOf(hours));
    }),
  );
});
