import fc from 'fast-check';
import { expect, test } from 'vitest';
import { stampChange, supersedes } from './saveOrder.ts';

const instant = fc.integer({ min: 0, max: Date.UTC(2100, 0) });

test('a change beats the one it had seen, whatever the two clocks say', () => {
  fc.assert(
    fc.property(instant, instant, fc.boolean(), (theirNow, ourNow, saved) => {
      const seen = { saved: !saved, at: stampChange(theirNow) };
      const ours = { saved, at: stampChange(ourNow, seen.at) };
      expect(supersedes(ours, seen)).toBe(true);
      expect(supersedes(seen, ours)).toBe(false);
      expect(supersedes(ours, ours)).toBe(false);
    }),
  );
});

test('a right clock is stamped as it is', () => {
  const now = '2027-01-05T03:00:00.000Z';
  expect(stampChange(Date.parse(now), '2027-01-04T00:00:00.000Z')).toBe(now);
});

test('a tie goes to the removal, however the instant is written', () => {
  const save = { saved: true, at: '2027-01-05T12:00:00+09:00' };
  const removal = { saved: false, at: '2027-01-05T03:00:00.000Z' };
  expect(supersedes(removal, save)).toBe(true);
  expect(supersedes(save, removal)).toBe(false);
});
