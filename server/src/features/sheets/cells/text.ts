import { MINUTES_PER_DAY, toClockTime } from '@cheap-eats/domain';
import { quote, refuse } from '../problems.ts';

const MAX_CELL_LENGTH = 4000;
const MAX_LINE_LENGTH = 300;

export const SPREADSHEET_DAY_ZERO = '1899-12-30';
const MINUTE = 60_000;

const UNTIDY =
  /[\p{Cc}\p{Cf}\p{Cs}\p{M}\u00a0\u2000-\u200a\u202f\ufffd-\uffff]/u;
const DAMAGED = /(?![\t\r\n])[\p{Cc}\p{Cs}\ufffd-\uffff]/u;
const FORMULA_ERROR =
  /^#(?:N\/A|NAME\?|(?:REF|VALUE|NUM|NULL|DIV\/0|ERROR|CALC|SPILL)!)$/;
const DASHES_ONLY = /^[-‐–—―−ー－]+$/;

/** A cell's text, or '' where it is empty or struck out with a dash. */
export function cellText(value: unknown): string {
  if (value instanceof Date) return dateText(value);
  if (typeof value === 'number') return numberText(value);
  if (typeof value === 'object' && value !== null) {
    refuse(`must be text or a number, not ${quote(JSON.stringify(value))}`);
  }
  const typed = String(value ?? '');
  limitLength(typed, MAX_CELL_LENGTH);
  const text = (UNTIDY.test(typed) ? tidy(typed) : typed).trim();
  if (FORMULA_ERROR.test(text)) refuse(`holds the spreadsheet error ${text}`);
  return DASHES_ONLY.test(text) ? '' : text;
}

export function oneLine(text: string): string {
  limitLength(text, MAX_LINE_LENGTH);
  return text.replace(/ *[\t\r\n]\s*/g, ' ');
}

/** Full-width letters and digits, and half-width kana, in their usual width. */
export const usualWidth = (text: string) => text.normalize('NFKC');

/**
 * A spreadsheet's dates have no time zone, and arrive as UTC. A time of day is
 * a date just after day zero. Both are fractions, and may fall a hair short.
 */
function dateText(date: Date): string {
  const instant = Math.round(date.getTime() / 1000) * 1000;
  const minutes = Math.round(
    (instant - Date.parse(SPREADSHEET_DAY_ZERO)) / MINUTE,
  );
  if (minutes >= 0 && minutes < 2 * MINUTES_PER_DAY) {
    return (minutes > MINUTES_PER_DAY ? '翌' : '') + toClockTime(minutes);
  }
  return (
    new Date(instant).toJSON()?.slice(0, 19) ?? refuse('is not a real date')
  );
}

/** =500*1.1 shows as 550, and is stored as 550.0000000000001. */
function numberText(value: number): string {
  const whole = Math.round(value);
  return String(Math.abs(value - whole) < 1e-11 ? whole : value);
}

function limitLength(text: string, limit: number): void {
  if (text.length > limit) refuse(`is longer than ${limit} characters`);
}

function tidy(text: string): string {
  const damage = DAMAGED.exec(text)?.[0];
  if (damage) {
    const code = damage
      .charCodeAt(0)
      .toString(16)
      .toUpperCase()
      .padStart(4, '0');
    refuse(`holds a control or damaged character (U+${code}): type it again`);
  }
  // Only marks are composed: NFC on all of a name would replace old forms of kanji.
  return text
    .replace(/[\u200b\ufeff\p{Bidi_Control}]/gu, '')
    .replace(/[\u00a0\u2000-\u200a\u202f]/g, ' ')
    .replace(/\P{M}\p{M}+/gu, letter => letter.normalize('NFC'));
}
