import type { Language, PlainDate } from '@cheap-eats/domain';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';
import { parseISO } from 'date-fns/parseISO';

const grouped = new Intl.NumberFormat('en-US');

export const formatCount = (count: number) => grouped.format(count);

export const formatYen = (yen: number) => `¥${formatCount(yen)}`;

/** Joins the parts that are present. */
export const joinParts = (
  parts: (string | false | undefined)[],
  separator = ' · ',
) => parts.filter(Boolean).join(separator);

/** To the nearest 10 m: "240 m", "1.24 km". No line breaks at the space. */
export function formatDistance(meters: number): string {
  const tens = Math.round(meters / 10);
  if (tens < 100) {
    return `${tens * 10}\u00a0m`;
  }
  const hundredths = String(tens % 100).padStart(2, '0');
  return `${formatCount(Math.floor(tens / 100))}.${hundredths}\u00a0km`;
}

const dateLocales = { en: enUS, ja };

const datePatterns = {
  full: { en: 'd MMM yyyy', ja: 'yyyy年M月d日' },
  day: { en: 'd\u00a0MMM', ja: 'M月d日' },
  dayWithWeekday: { en: 'EEE d MMM', ja: 'M月d日（EEE）' },
  month: { en: 'MMMM yyyy', ja: 'yyyy年M月' },
  weekday: { en: 'EEE', ja: 'EEE曜' },
  weekdayInitial: { en: 'EEEEE', ja: 'EEEEE' },
};

type DateStyle = keyof typeof datePatterns;

/** A plain date is read and written in the phone's own zone, so it never shifts a day. */
export const formatDate = (
  date: PlainDate,
  style: DateStyle,
  language: Language,
) =>
  format(parseISO(date), datePatterns[style][language], {
    locale: dateLocales[language],
  });
