import { monthAfter, monthBefore, weeksOf } from './calendar';
import { logItems } from './logItems';
import { mealFormSchema } from './mealForm';

const meal = (eatenOn, pricePaidYen = 500, rest = {}) => ({
  id: `${eatenOn} ${pricePaidYen}`,
  eatenOn,
  pricePaidYen,
  ...rest,
});
const refused = { pending: 'refused', refusal: 'day_full' };

it('totals each day and month, leaving out refused meals', () => {
  const items = logItems([
    meal('2027-01-07', 480),
    meal('2027-01-07', 690, { pending: 'waiting' }),
    meal('2027-01-02', 300),
    meal('2027-01-02', 999, refused),
    meal('2026-12-31', 750),
  ]);
  expect(
    items.map(item =>
      item.kind === 'meal' ? 'meal' : `${item.key}: ${item.yen}`,
    ),
  ).toEqual([
    'month 2027-01-01: 1470',
    'day 2027-01-07: 1170',
    'meal',
    'meal',
    'day 2027-01-02: 300',
    'meal',
    'meal',
    'month 2026-12-01: 750',
    'day 2026-12-31: 750',
    'meal',
  ]);
});

it('lays a month out in whole weeks', () => {
  const days = weeksOf('2027-01-01').flat();
  expect([days[0], days.at(-1), days.length]).toEqual([
    '2026-12-27',
    '2027-02-06',
    42,
  ]);
  expect(weeksOf('2026-02-01')).toHaveLength(4);
  expect([monthBefore('2027-01-01'), monthAfter('2027-02-01')]).toEqual([
    '2026-12-01',
    '2027-03-01',
  ]);
});

describe('the form', () => {
  // It is still the 6th in Europe.
  const now = () => Date.parse('2027-01-07T00:10+09:00');
  const check = (typed, others = []) =>
    mealFormSchema(now, others).safeParse({
      eatenOn: '2027-01-07',
      pricePaidYen: '780',
      note: '',
      ...typed,
    });
  const faults = (...args) =>
    check(...args).error?.issues.map(issue => issue.message);

  it.each(['７８０', '¥780', '780円'])('reads %s as 780 yen', pricePaidYen => {
    expect(check({ pricePaidYen }).data.pricePaidYen).toBe(780);
  });

  it.each(['', '0', '7.5', '1e3', '100000'])(
    'refuses the price "%s"',
    pricePaidYen => {
      expect(faults({ pricePaidYen })).toEqual(['price_invalid']);
    },
  );

  it('counts a note in code points', () => {
    expect(faults({ note: '🍜'.repeat(200) })).toBeUndefined();
    expect(faults({ note: '🍜'.repeat(201) })).toEqual(['note_too_long']);
  });

  it('refuses a sixth meal on one day', () => {
    const four = Array(4).fill(meal('2027-01-07'));
    expect(
      faults({}, [...four, meal('2027-01-07', 1, refused)]),
    ).toBeUndefined();
    expect(faults({}, [...four, meal('2027-01-07')])).toEqual(['day_full']);
  });
});
