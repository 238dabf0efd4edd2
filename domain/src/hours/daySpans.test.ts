import { describe, expect, it } from 'vitest';
import { everyDay } from '../../../test/support/restaurants.ts';
import { at } from '../../test/cities.ts';
import { addDays } from '../time/index.ts';
import { spansOn } from './daySpans.ts';
import { openStateAt } from './openState.ts';

const hours = everyDay('11:00', '22:00');
const atNoon = (rules, date) =>
  openStateAt({ hours, ...rules }, at(`${date}T12:00`));

describe.each(['2027-01-11', '2027-03-22'])(
  'on the holiday Monday %s',
  date => {
    const short = [{ open: '11:00', close: '15:00' }];

    it.each([
      ['closed on holidays', { holidayHours: [] }, 'closed', false],
      ['holiday hours', { holidayHours: short }, 'open', false],
      ['no holiday rule', {}, 'open', true],
      [
        'closed on Mondays but for holidays',
        { closures: [{ kind: 'weekday', day: 1, onHoliday: 'open' }] },
        'open',
        false,
      ],
      [
        'holiday hours but no Monday hours',
        { hours: hours.filter(({ day }) => day !== 1), holidayHours: short },
        'closed',
        true,
      ],
    ])('%s', (_, rules, kind, holidayDoubt) => {
      expect(atNoon(rules, date)).toMatchObject({ kind, holidayDoubt });
    });
  },
);

it('has no holiday doubt on an ordinary day', () => {
  expect(atNoon({}, '2027-01-12').holidayDoubt).toBe(false);
});

it("lets a holiday eve's hours run into a closed holiday", () => {
  const holidayEveHours = [{ open: '11:00', close: '03:00' }];
  const schedule = { hours, holidayEveHours, holidayHours: [] };
  expect(spansOn(schedule, '2027-01-10')).toEqual(holidayEveHours);
  expect(spansOn(schedule, '2027-05-03')).toEqual([]);
  expect(openStateAt(schedule, at('2027-01-11T01:00')).kind).toBe('open');
});

it.each([
  ['12-31', '01-03', '2027-01-04'],
  ['11-15', '04-10', '2027-04-11'],
  ['01-01', '12-31', undefined],
])('shut %s to %s and asked on 2 January, opens %s', (from, to, date) => {
  const state = atNoon(
    { closures: [{ kind: 'dates', from, to }] },
    '2027-01-02',
  );
  expect([state.kind, state.opens?.date]).toEqual(['closed', date]);
});

// Monday the 3rd to Wednesday the 5th are holidays.
it.each([
  [{ kind: 'nthWeekday', day: 4, nth: 2 }, [13]],
  [{ kind: 'nthWeekday', day: 1, nth: -1 }, [31]],
  [{ kind: 'nthWeekday', day: 1, nth: 1 }, [3]],
  [{ kind: 'nthWeekday', day: 1, nth: 1, onHoliday: 'nextDay' }, [4]],
  [{ kind: 'weekday', day: 1, onHoliday: 'open' }, [10, 17, 24, 31]],
  [{ kind: 'weekday', day: 1, onHoliday: 'nextDay' }, [4, 10, 17, 24, 31]],
  [{ kind: 'weekday', day: 1, onHoliday: 'nextWorkday' }, [6, 10, 17, 24, 31]],
])('in May 2027, %o shuts on %o', (closure, days) => {
  const month = Array.from({ length: 31 }, (_, i) => i + 1);
  const schedule = { hours, closures: [closure] };
  const isShut = day => !spansOn(schedule, addDays('2027-04-30', day)).length;
  expect(month.filter(isShut)).toEqual(days);
});

it("lists a day's spans earliest first", () => {
  const split = [
    ...everyDay('17:00', '22:00', '21:30'),
    ...everyDay('11:00', '14:00'),
  ];
  expect(spansOn({ hours: split }, '2027-01-07')).toStrictEqual([
    { open: '11:00', close: '14:00' },
    { open: '17:00', close: '22:00', lastOrder: '21:30' },
  ]);
});
