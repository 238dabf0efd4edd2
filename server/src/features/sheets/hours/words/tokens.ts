import type {
  Bilingual,
  HolidayShift,
  MealTime,
  Weekday,
} from '@cheap-eats/domain';
import type { DayKind } from '../days.ts';

/** A label on a stretch of hours. */
export type Meal = MealTime | 'cafe' | 'late';

export interface Time {
  hour: number;
  minute: number;
  half?: 'am' | 'pm';
  nextDay?: boolean;
  /** How it was written: 9, 09:00, or with 午前 or 午後 before it. */
  style?: 'bare' | 'padded' | 'prefixed';
}

export type Keyword =
  | '('
  | ')'
  | 'and'
  | 'break'
  | 'aside'
  | 'from'
  | 'to'
  | 'until'
  | 'only'
  /** Before the days that are left out. */
  | 'except'
  /** After them, as 以外 is. */
  | 'excepted'
  | 'otherDays'
  | 'open'
  | 'allDay'
  | 'closed'
  | 'neverClosed'
  | 'pause'
  | 'nonstop'
  | 'takeaway'
  | 'lastOrder'
  | 'food'
  | 'drink'
  | 'particle'
  | 'filler';

type Meaning =
  | { kind: Keyword }
  | ({ kind: 'time' } & Time)
  | { kind: 'beforeClose'; minutes: number }
  | { kind: 'percent'; percent: number }
  /** `workdays` is 平日, which leaves out holidays. */
  | { kind: 'days'; days: readonly DayKind[]; workdays?: true; daily?: true }
  | { kind: 'nthWeekday'; day: Weekday; nths: number[] }
  | { kind: 'date'; month?: number; day: number }
  /** `from` and `to` are the weekdays that the words name, if any. */
  | { kind: 'shift'; shift?: HolidayShift; from?: Weekday; to?: Weekday }
  | { kind: 'meal'; meal: Meal }
  | { kind: 'note'; note: Bilingual }
  /** A time of year with no fixed dates. `surely` is the part that is beyond doubt. */
  | { kind: 'season'; note: Bilingual; surely?: { from: string; to: string } };

export type Kind = Meaning['kind'];
export type Token<K extends Kind = Kind> = Meaning & {
  kind: K;
  start: number;
  text: string;
};

export interface Word {
  pattern: RegExp;
  read(groups: Partial<Record<string, string>>, cell: string): Meaning;
}

/** An English word matches only whole. */
export const word = (
  pattern: string | RegExp,
  read: Word['read'] | Meaning,
): Word => ({
  pattern: new RegExp(
    `(?:${new RegExp(pattern).source})(?!(?<=[a-z])[a-z])`,
    'iy',
  ),
  read: typeof read === 'function' ? read : () => read,
});
