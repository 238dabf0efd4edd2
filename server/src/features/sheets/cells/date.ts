import {
  addDays,
  instantInJapan,
  isPlainDate,
  japanDate,
  type PlainDate,
  type Timestamp,
} from '@cheap-eats/domain';
import { updatedOn } from '../menus.ts';
import { quote, refuse } from '../problems.ts';
import { MONTH, monthDay, monthNumber } from './months.ts';
import { SPREADSHEET_DAY_ZERO, usualWidth } from './text.ts';

const EARLIEST = '2000-01-01';
const YEAR_BEFORE_ERA: Record<string, number> = {
  R: 2018,
  令: 2018,
  H: 1988,
  平: 1988,
};

const INSTANT =
  /^\d{4}-\d\d-\d\d[T ](?:[01]\d|2[0-3]):[0-5]\d(?::[0-5]\d(?:\.\d+)?)?(?:Z|[+-][01]\d:?[0-5]\d)$/;
const TIME_OF_DAY = /[T ]\s*([01]?\d|2[0-3]):([0-5]\d)(?::\d\d(?:\.\d+)?)?$/;
const WEEKDAY = /\s*(?:\([日月火水木金土]\)|\(?[日月火水木金土]曜日?\)?)$/;
const AS_OF = /\s*(?:現在|時点|確認|調べ)$/;
const MONTH_AND_DAY =
  '\\s*[-/.年]\\s*(?<month>\\d\\d?)\\s*[-/.月]\\s*(?<day>\\d\\d?)\\s*日?';
const FORMS = [
  `(?<year>\\d{4})${MONTH_AND_DAY}`,
  `(?<era>[RH令平])[和成.]?\\s*(?<year>\\d\\d?|元)${MONTH_AND_DAY}`,
  '(?<year>\\d{4})(?<month>\\d\\d)(?<day>\\d\\d)',
  `(?<day>\\d\\d?)(?:st|nd|rd|th)?[ -](?<month>${MONTH}),?[ -](?<year>\\d{4})`,
  `(?<month>${MONTH}) (?<day>\\d\\d?)(?:st|nd|rd|th)?,? (?<year>\\d{4})`,
].map(form => new RegExp(`^${form}$`, 'i'));

/** A day that has already begun in Japan. */
export function parsePastDate(typed: string, today: PlainDate): PlainDate {
  const date = readDate(usualWidth(typed));
  if (!isPlainDate(date)) refuse(`${quote(typed)} is not a real date`);
  if (date > today) refuse(`${quote(typed)} is in the future`);
  if (date < EARLIEST) refuse(`${quote(typed)} is before ${EARLIEST}`);
  return date;
}

/** A time with no zone is Japan time. */
export function parsePastTimestamp(typed: string, today: PlainDate): Timestamp {
  const date = parsePastDate(typed, today);
  const text = usualWidth(typed);
  if (INSTANT.test(text)) {
    const instant = new Date(text).toISOString();
    return text.includes('.') ? instant : instant.replace('.000', '');
  }
  const [, hour = '0', minute = '00'] = TIME_OF_DAY.exec(text) ?? [];
  const time = `${hour.padStart(2, '0')}:${minute}`;
  return time === '00:00'
    ? updatedOn(date)
    : new Date(instantInJapan(date, time)).toISOString();
}

function readDate(text: string): string {
  if (INSTANT.test(text) && isPlainDate(text.slice(0, 10))) {
    return japanDate(Date.parse(text));
  }
  if (/^\d{5}$/.test(text)) return addDays(SPREADSHEET_DAY_ZERO, Number(text));

  const bare = text
    .replace(AS_OF, '')
    .replace(TIME_OF_DAY, '')
    .replace(WEEKDAY, '');
  for (const form of FORMS) {
    const { era = '', year, month, day } = form.exec(bare)?.groups ?? {};
    if (!month) continue;
    const eraStart = YEAR_BEFORE_ERA[era.toUpperCase()] ?? 0;
    const fullYear = eraStart + (year === '元' ? 1 : Number(year));
    return `${fullYear}-${monthDay(monthNumber(month), Number(day))}`;
  }
  return refuse(
    `${quote(text)} is not a date with a clear year, month and day: write it like 2026-12-03`,
  );
}
