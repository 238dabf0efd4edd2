import { instantInJapan, openStateAt } from '@cheap-eats/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Refusal } from '../problems.ts';
import { parseSchedule } from './parseSchedule.ts';
import { writeSchedule } from './writeSchedule.ts';

const read = (cell: string) => parseSchedule('11:00-14:00, 17:00-21:00', cell);

test.each([
  ['なし', ''],
  ['定休日無し', ''],
  ['年中無休', ''],
  ['Open every day', ''],
  ['日曜日・祝日', 'Sun; holidays'],
  ['土日祝休み', 'Sat, Sun; holidays'],
  ['Closed on Sundays and public holidays', 'Sun; holidays'],
  ['毎週水曜日、第3木曜日', 'Wed; 3rd Thu'],
  ['第2・第4土曜、最終月曜', '2nd Sat; 4th Sat; last Mon'],
  ['2nd and 4th Tuesdays', '2nd Tue; 4th Tue'],
  ['月曜日（祝日の場合は翌日）', 'Mon (next day if a holiday)'],
  ['月曜 ※祝日の場合は営業、翌火曜休み', 'Mon (next day if a holiday)'],
  ['Mondays (Tuesday if Monday is a holiday)', 'Mon (next day if a holiday)'],
  [
    '日・月（月が祝日の場合は翌平日）',
    'Sun; Mon (next working day if a holiday)',
  ],
  ['月曜（祝日を除く）', 'Mon (open on holidays)'],
  ['第1水曜（祝日は営業）', '1st Wed (open on holidays)'],
  ['年末年始（12/29～1/3）、8月13日～15日', 'Dec 29 - Jan 3; Aug 13 - Aug 15'],
  ['31 Dec to 3 Jan', 'Dec 31 - Jan 3'],
  ['1月1日、2日', 'Jan 1; Jan 2'],
  ['無休（元日を除く）', 'Jan 1'],
  ['12月30日から翌年1月4日まで', 'Dec 30 - Jan 4'],
  ['日曜日及び国民の祝日', 'Sun; holidays'],
  ['無休（お盆も休まず営業）', ''],
  ['年末年始', 'Dec 31 - Jan 1'],
])('%s closes %j', (cell, closedDays) => {
  expect(writeSchedule(read(cell)).closedDays).toBe(closedDays);
});

test.each([
  ['不定休', 'Closed on irregular days.'],
  ['施設に準ずる', "Follows its building's opening days and hours."],
  ['不定休（SNSでお知らせ）', 'Closed on irregular days.'],
  ['駅ビル休館日', "Follows its building's opening days and hours."],
  ['冬季休暇', 'Closed for some days in winter.'],
  ['年末年始・お盆', 'Closed over New Year. Closed for some days in summer.'],
])('%s becomes a note', (cell, note) => {
  expect(read(cell).hoursNote?.en).toBe(note);
});

test('closes one meal of a day', () => {
  expect(writeSchedule(read('日曜の夜、月曜')).hours).toBe(
    'Tue-Sat 11:00-14:00, 17:00-21:00; Sun 11:00-14:00',
  );
});

test('keeps a closed weekday as a note when the hours are unknown', () => {
  expect(parseSchedule('', '月曜')).toEqual({
    hours: [],
    hoursNote: { en: 'Closed every Mon.', ja: '月曜定休です。' },
  });
});

test('a closed Monday that is a holiday moves to Tuesday', () => {
  const schedule = parseSchedule(
    '火～日 11:00～21:00',
    '月曜（祝日の場合は翌日）',
  );
  const states = ['04', '05', '11', '12'].map(
    day =>
      openStateAt(schedule, instantInJapan(`2027-01-${day}`, '12:00')).kind,
  );
  expect(states).toEqual(['closed', 'open', 'open', 'closed']);
});

// prettier-ignore
test.each([
  '隔週月曜', '祝日の翌日', '祝日の月曜', '夏季は月曜', '水曜（夏季）', '日曜不定休', '日曜（不定休）', '土曜（第2土曜のみ）',
  '月曜（第2月曜を除く）', '第3火・水曜', '年末年始無休', 'お盆休みなし', '土曜午後', '2/30', '月曜、日曜の夜', '毎日',
])('refuses %s', cell => {
  expect(() => read(cell)).toThrow(Refusal);
});

test('refuses hours that leave out a day that is not a closed day', () => {
  expect(() => parseSchedule('月～金 11:00～22:00', '日曜')).toThrow(
    'no hours for Sat',
  );
});

test('any run of its own words is refused, or read as hours that can be written back', () => {
  const words =
    '月 土 日 祝 祝前日 平日 ~ ・ ( ) ※ \n 11:00 14時 翌2:00 11:00~15:00 17:00~23:00 24時間 LO ランチ 夜 のみ 以外 休み まで 第2木 1/1 無休 30分前 祝日の場合は翌日';
  const cell = fc
    .array(fc.constantFrom(...words.split(' ')), { maxLength: 7 })
    .map(parts => parts.join(' '));
  fc.assert(
    fc.property(cell, text => {
      let schedule;
      try {
        schedule = parseSchedule(text, '');
      } catch (error) {
        return error instanceof Refusal;
      }
      const { hours, closedDays } = writeSchedule(schedule);
      expect(parseSchedule(hours, closedDays)).toEqual({
        ...schedule,
        hoursNote: undefined,
      });
      return true;
    }),
    { numRuns: 3000 },
  );
});
