import { formatDate, formatDistance, formatYen } from './format';

it.each([
  [4, '0\u00a0m'],
  [236, '240\u00a0m'],
  [994, '990\u00a0m'],
  [996, '1.00\u00a0km'],
  [1238, '1.24\u00a0km'],
  [9_712_046, '9,712.05\u00a0km'],
])('writes %d m as %s', (meters, text) => {
  expect(formatDistance(meters)).toBe(text);
});

it('groups the digits of a price', () => {
  expect([480, 1000].map(formatYen)).toEqual(['¥480', '¥1,000']);
});

it('writes a plain date in each language', () => {
  expect(formatDate('2026-12-01', 'full', 'en')).toBe('1 Dec 2026');
  expect(formatDate('2026-12-01', 'dayWithWeekday', 'ja')).toBe(
    '12月1日（火）',
  );
});
