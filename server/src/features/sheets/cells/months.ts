import { isPlainDate } from '@cheap-eats/domain';

// prettier-ignore
export const MONTH_NAMES = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** A pattern for a month's English name, short or long. */
export const MONTH = `(?:${MONTH_NAMES.join('|')})[a-z]*\\.?`;

/** From 1 to 12, given digits or a name that matches `MONTH`. */
export const monthNumber = (month: string) =>
  Number(month) ||
  MONTH_NAMES.findIndex(name =>
    month.toLowerCase().startsWith(name.toLowerCase()),
  ) + 1;

/** Whether MM-DD is a day of some year; 2024 has a 29 February. */
export const isMonthDay = (text: string) => isPlainDate(`2024-${text}`);

export const monthDay = (month: number, day: number) =>
  [month, day].map(part => String(part).padStart(2, '0')).join('-');
