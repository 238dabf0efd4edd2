import { afterEach, expect, it, vi } from 'vitest';
import {
  addDays,
  daysBetween,
  isHoliday,
  isPlainDate,
  japanMoment,
  toClockTime,
  weekdayOf,
} from './index.ts';

afterEach(() => vi.unstubAllEnvs());

it.each([
  'Europe/Paris',
  'Pacific/Auckland',
  'America/New_York',
  'America/Los_Angeles',
])('gives the same days and times in %s', zone => {
  vi.stubEnv('TZ', zone);
  expect(japanMoment(Date.parse('2027-03-13T17:30Z'))).toEqual({
    date: '2027-03-14',
    weekday: 0,
    minuteOfDay: 150,
  });
  expect(weekdayOf('2027-01-11')).toBe(1);
  expect(addDays('2028-03-01', -1)).toBe('2028-02-29');
  expect(daysBetween('2027-03-01', '2027-05-01')).toBe(61);
  expect(['2027-03-22', '2027-03-23'].map(isHoliday)).toEqual([true, false]);
});

it.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-13-01', false],
  ['2027-1-5', false],
  ['2027-01-05T00:00', false],
  ['', false],
])('"%s" is a plain date: %s', (text, verdict) => {
  expect(isPlainDate(text)).toBe(verdict);
});

it('wraps clock times round midnight', () => {
  expect([5, 1440, 1560, -30].map(toClockTime)).toEqual([
    '00:05',
    '00:00',
    '02:00',
    '23:30',
  ]);
});
