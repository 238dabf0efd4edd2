import { openStateAt } from '@cheap-eats/domain';
import { createI18n } from '@app/i18n/createI18n';
import { everyDay } from '../../../test/support/restaurants';
import { describeCondition } from './describeCondition';
import { describeOpenState } from './describeOpenState';

const inBoth = describe =>
  ['en', 'ja'].map(language =>
    describe(createI18n(language).getFixedT(language, 'places'), language),
  );

const split = {
  hours: [...everyDay('11:00', '14:00'), ...everyDay('17:00', '22:00')],
};
const late = { hours: everyDay('18:00', '00:00', '23:30') };
const newYear = {
  ...split,
  closures: [{ kind: 'dates', from: '12-31', to: '01-03' }],
};
const touching = {
  hours: [
    { day: 1, open: '18:00', close: '00:00' },
    { day: 2, open: '00:00', close: '03:00' },
  ],
};

it.each([
  ['01-07T12:00', 'Hours unknown', '営業時間不明', { hours: [] }],
  [
    '01-07T23:50',
    'Open 24 hours',
    '24時間営業',
    { hours: everyDay('00:00', '00:00') },
  ],
  ['01-04T23:45', 'Open until 03:00', '03:00まで営業', touching],
  ['01-07T13:40', 'Closes in 20\u00a0min', 'あと20分で閉店', split],
  ['01-07T15:00', 'Closed · opens 17:00', '営業時間外 · 17:00から営業', split],
  [
    '01-07T23:00',
    'Closed · opens Fri 11:00',
    '営業時間外 · 金曜11:00から営業',
    split,
  ],
  ['01-07T23:20', 'Last order in 10\u00a0min', 'ラストオーダーまで10分', late],
  ['01-07T23:40', 'Last order passed', 'ラストオーダー終了', late],
  [
    '01-02T12:00',
    'Closed · opens 4\u00a0Jan',
    '営業時間外 · 1月4日から営業',
    newYear,
  ],
])('on %s says "%s"', (moment, en, ja, schedule) => {
  const state = openStateAt(schedule, Date.parse(`2027-${moment}+09:00`));
  expect(
    inBoth((t, language) => describeOpenState(state, t, language)),
  ).toEqual([en, ja]);
});

it.each([
  [
    'Weekday lunch only',
    '平日のランチのみ',
    { meals: ['lunch'], days: [1, 2, 3, 4, 5] },
  ],
  [
    'Tue/Thu only, not on holidays',
    '火曜・木曜のみ、祝日を除く',
    { days: [2, 4], exceptHolidays: true },
  ],
  [
    '+7% after 22:00',
    '22:00以降は7%増し',
    { lateSurcharge: { from: '22:00', to: '05:00', percent: 7 } },
  ],
])('words the condition "%s"', (en, ja, condition) => {
  expect(inBoth(t => describeCondition(condition, t))).toEqual([en, ja]);
});
