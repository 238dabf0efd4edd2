import { expect, test } from 'vitest';
import { computeStreak } from './streak.ts';

const january = day => `2027-01-${String(day).padStart(2, '0')}`;

test.each([
  { days: [5], today: 5, current: 1, longest: 1 },
  { days: [4, 5, 5, 5], today: 5, current: 2, longest: 2 },
  { days: [1, 2, 3, 5], today: 5, current: 1, longest: 3 },
  { days: [1, 2, 3, 5, 4], today: 5, current: 5, longest: 5 },
  { days: [4, 5], today: 6, current: 2, longest: 2 },
  { days: [4, 5], today: 7, current: 0, longest: 2 },
])('logs on $days seen on day $today', ({ days, today, ...expected }) => {
  expect(computeStreak(days.map(january), january(today))).toEqual({
    ...expected,
    lastDate: january(5),
  });
});

test('no logs make no streak', () => {
  expect(computeStreak([], january(5))).toEqual({
    current: 0,
    longest: 0,
    lastDate: null,
  });
});

test('a streak crosses the new year and needs the leap day', () => {
  expect(computeStreak(['2026-12-31', january(1)], january(1)).current).toBe(2);
  expect(
    computeStreak(['2028-02-28', '2028-03-01'], '2028-03-01').current,
  ).toBe(1);
});
