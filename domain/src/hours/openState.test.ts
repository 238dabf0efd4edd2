import { describe, expect, it } from 'vitest';
import { everyDay } from '../../../test/support/restaurants.ts';
import { at } from '../../test/cities.ts';
import { openStateAt, stopsServingWithin } from './openState.ts';

const period = (day, open, close, lastOrder) => ({
  day,
  open,
  close,
  lastOrder,
});

const saturdayNight = [period(6, '18:00', '02:00')];
const overMidnight = [period(1, '18:00', '00:00'), period(2, '00:00', '03:00')];
const withBreak = [
  ...everyDay('11:00', '14:00'),
  ...everyDay('17:00', '22:00'),
];
const withLastOrder = everyDay('17:00', '00:00', '23:30');
const lunchIntoDinner = [
  ...everyDay('11:00', '15:00', '14:30'),
  ...everyDay('15:00', '22:00', '21:30'),
];
const lunchInsideDay = [
  ...everyDay('08:00', '22:00'),
  ...everyDay('11:00', '14:00', '13:30'),
];
const longWeekend = [period(5, '06:00', '06:00'), period(6, '06:00', '06:00')];

const until = time => ({ kind: 'open', closes: { time } });
const opens = (daysAhead, time) => ({
  kind: 'closed',
  opens: { daysAhead, time },
});

// 2027-01-16 is a Saturday.
describe.each([
  ['no periods', [], [['16T12:00', { kind: 'unknown' }]]],
  [
    'only Saturday 18:00-02:00',
    saturdayNight,
    [
      ['16T01:00', opens(0, '18:00')],
      ['16T18:00', until('02:00')],
      ['17T01:29', until('02:00')],
      ['17T01:40', { kind: 'closingSoon', closes: { inMinutes: 20 } }],
      ['17T01:59:59', { kind: 'closingSoon', closes: { inMinutes: 1 } }],
      ['17T02:00', opens(6, '18:00')],
    ],
  ],
  [
    'only day 0',
    [period(0, '11:00', '14:00')],
    [
      ['16T12:00', opens(1, '11:00')],
      ['17T12:00', until('14:00')],
    ],
  ],
  [
    'midnight to midnight',
    everyDay('00:00', '00:00'),
    [['16T23:50', { kind: 'alwaysOpen' }]],
  ],
  [
    '05:00 to 05:00',
    everyDay('05:00', '05:00'),
    [['17T04:50', { kind: 'alwaysOpen' }]],
  ],
  [
    '24 hours on Friday and Saturday',
    longWeekend,
    [['15T07:00', { closes: { date: '2027-01-17', time: '06:00' } }]],
  ],
  [
    'periods that meet at midnight',
    overMidnight,
    [['18T23:45', until('03:00')]],
  ],
  ['an afternoon break', withBreak, [['18T15:00', opens(0, '17:00')]]],
  [
    'a last order',
    withLastOrder,
    [
      ['18T20:00', { ...until('00:00'), lastOrder: { time: '23:30' } }],
      ['18T23:20', { kind: 'lastOrderSoon', lastOrder: { inMinutes: 10 } }],
      ['18T23:30', { kind: 'lastOrderPassed' }],
      ['18T23:40', { kind: 'lastOrderPassed', opens: { time: '17:00' } }],
    ],
  ],
  [
    'lunch running into dinner',
    lunchIntoDinner,
    [
      ['18T14:20', { ...until('22:00'), lastOrder: { time: '21:30' } }],
      ['18T14:40', { ...until('22:00'), lastOrder: { time: '21:30' } }],
    ],
  ],
  [
    'lunch inside all-day service',
    lunchInsideDay,
    [['18T13:40', { ...until('22:00'), lastOrder: null }]],
  ],
])('with %s', (_, hours, cases) => {
  it.each(cases)('at 2027-01-%s', (time, state) => {
    expect(openStateAt({ hours }, at(`2027-01-${time}`))).toMatchObject(state);
  });
});

it.each([
  [withLastOrder, '23:20', 9, false],
  [withLastOrder, '23:20', 10, true],
  [withLastOrder, '22:45', 50, true],
  [withBreak, '13:55', 5, true],
  [withBreak, '15:00', 5, false],
  [everyDay('00:00', '00:00'), '23:59', 20, false],
  [[], '12:00', 20, false],
])(
  'knows whether service ends before a walk does (%#)',
  (hours, time, walk, stops) => {
    const state = openStateAt({ hours }, at(`2027-01-18T${time}`));
    expect(stopsServingWithin(state, walk)).toBe(stops);
  },
);
