import { type Weekday, WEEKDAYS } from '@cheap-eats/domain';
import { MONTH, monthNumber } from '../../cells/months.ts';
import { DAY_KANJI, DAY_NAMES, SATURDAY, SUNDAY, weekdayAt } from '../days.ts';
import { type Word, word } from './tokens.ts';

export const DAY_JA = `[${DAY_KANJI}](?:曜(?:日(?!曜))?)?`;
export const DAY_EN =
  '(?:(?:sun|mon|tues|wednes|thurs|fri|satur)days?|(?:sun?|mon?|tu(?:es?)?|we(?:ds?)?|th(?:u|urs?)?|fri?|sat?)\\.?)';

export function weekdayNamed(name: string): Weekday {
  const start = name.slice(0, 2).toLowerCase();
  const english = DAY_NAMES.findIndex(day =>
    day.toLowerCase().startsWith(start),
  );
  return weekdayAt(Math.max(english, DAY_KANJI.indexOf(name.charAt(0))));
}

const NTHS: [number, RegExp][] = [
  [1, /[1一]|first/i],
  [2, /[2二]|second/i],
  [3, /[3三]|third/i],
  [4, /[4四]|fourth/i],
  [5, /[5五]|fifth/i],
  [-1, /最終|last/i],
];
const NTH_JA = '[1-5一二三四五]週?目?';
const NTH_EN = '(?:1st|2nd|3rd|[45]th|first|second|third|fourth|fifth|last)';

const nthWeekday: Word['read'] = ({ nths = '', day = '' }) => ({
  kind: 'nthWeekday',
  day: weekdayNamed(day),
  nths: NTHS.filter(([, name]) => name.test(nths.replace('-1', 'last'))).map(
    ([nth]) => nth,
  ),
});

const date: Word['read'] = ({ month, day }) => ({
  kind: 'date',
  month: month ? monthNumber(month) : undefined,
  day: Number(day),
});

const weekday: Word['read'] = ({ day = '' }) => ({
  kind: 'days',
  days: [weekdayNamed(day)],
});

export const DAY_WORDS = [
  word(`(?:毎週\\s*|every )?(?<day>${DAY_JA}|${DAY_EN})`, weekday),
  word(`\\((?<day>${DAY_JA})\\)`, weekday),
  word(/平日|weekdays?/, {
    kind: 'days',
    days: [1, 2, 3, 4, 5],
    workdays: true,
  }),
  word('M-F', { kind: 'days', days: [1, 2, 3, 4, 5] }),
  word(/週末|weekends?/, { kind: 'days', days: [SATURDAY, SUNDAY] }),
  word(/毎日|全日|全曜日|daily|every ?day|7 days(?: a week)?/, {
    kind: 'days',
    days: WEEKDAYS,
    daily: true,
  }),
  word(
    /(?:国民の)?祝祭?日?|祝休日|祭日|(?:public |national )?hol(?:iday)?s?|PH/,
    {
      kind: 'days',
      days: ['holiday'],
    },
  ),
  word(
    /[祝休]前日?|祝祭?日の?前日?|(?:public )?holiday eves?|(?:days? before|eves? of) (?:a )?(?:public |national )?holidays?/,
    {
      kind: 'days',
      days: ['holidayEve'],
    },
  ),
  // 休日 takes in Saturday, unless the cell speaks of Saturday by name.
  word('休日', (_, cell) => ({
    kind: 'days',
    days: cell.includes('土')
      ? [SUNDAY, 'holiday']
      : [SATURDAY, SUNDAY, 'holiday'],
  })),

  word(
    `(?:毎月)?(?<nths>(?:第${NTH_JA}|最終週?)(?:[・、,.&/と\\s]*(?:第?${NTH_JA}|最終週?))*)の?\\s*(?<day>${DAY_JA})`,
    nthWeekday,
  ),
  word(
    `(?:every )?(?<nths>${NTH_EN}(?:(?:[,&/ ]|and)+${NTH_EN})*) (?<day>${DAY_EN})(?: of (?:the|each|every) month)?`,
    nthWeekday,
  ),
  word(
    `(?<day>${DAY_EN})\\[(?<nths>(?:[1-5]|-1)(?:,(?:[1-5]|-1))*)\\]`,
    nthWeekday,
  ),

  word(/(?<month>1[0-2]|0?\d)[/月](?<day>\d\d?)(?![\d:時])(?:日(?!曜))?/, date),
  word(`(?<month>${MONTH}) ?(?<day>\\d\\d?)(?![\\d:])(?:st|nd|rd|th)?`, date),
  word(`(?<day>\\d\\d?)(?:st|nd|rd|th)? (?<month>${MONTH})`, date),
  word(/(?<day>\d\d?)日(?![曜祝])/, date),
  word(/元[日旦]|new year'?s day/, { kind: 'date', month: 1, day: 1 }),
  word(/大晦日|大みそか|new year'?s eve/, { kind: 'date', month: 12, day: 31 }),
];
