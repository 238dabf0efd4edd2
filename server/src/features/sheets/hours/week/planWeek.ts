import { WEEKDAYS } from '@cheap-eats/domain';
import { quote, refuse } from '../../problems.ts';
import {
  DAY_KINDS,
  type DayKind,
  isWeekday,
  SUNDAY,
  weekdayAt,
} from '../days.ts';
import type { MealLimit } from '../grammar/closings.ts';
import type { Rule } from '../grammar/toRules.ts';
import { holds } from '../spans.ts';
import type { Meal } from '../words/tokens.ts';
import type { Sitting } from './addSpan.ts';
import { changeDay } from './changeDay.ts';
import { daysOf } from './daysOf.ts';

export type Week = Record<DayKind, Sitting[]>;

const MID_AFTERNOON = 16 * 60;

/** Applies the rules in the order in which they were written. */
export function planWeek(rules: readonly Rule[]): Week {
  const week: Week = {
    0: [],
    1: [],
    2: [],
    3: [],
    4: [],
    5: [],
    6: [],
    holiday: [],
    holidayEve: [],
  };
  const named = new Set<DayKind>();
  for (const rule of rules) {
    for (const day of rule.group?.days ?? []) {
      if (!isWeekday(day) && !named.has(day)) {
        week[day] = startingHours(day, week, rule);
      }
      named.add(day);
    }
    const days = daysOf(rule, rules, week);
    const changed = days.map(day =>
      changeDay(
        week[day],
        rule,
        week[isWeekday(day) ? weekdayAt(day + 1) : day],
      ),
    );
    const missesADay = days.some(
      (day, index) =>
        !changed[index] && (week[day].length > 0 || !isWeekday(day)),
    );
    if (!changed.some(Boolean) || (rule.fresh.days && missesADay)) {
      refuse(
        `${quote(rule.text)} lacks an opening or closing time, or is outside the hours before it`,
      );
    }
    days.forEach((day, index) => (week[day] = changed[index] ?? week[day]));
  }
  DAY_KINDS.forEach(day => refuseUnclearGap(week[day]));
  return week;
}

/** "11:00-21:00 ランチ11:00-14:00 ディナー17:00-21:00" may or may not shut in between. */
function refuseUnclearGap(day: Sitting[]): void {
  const meals = day.filter(sitting => sitting.meal);
  for (const { open, close } of day.filter(sitting => !sitting.meal)) {
    const last = meals.find(meal => meal.close === close && meal.open > open);
    const followsGap = last && !meals.some(meal => holds(meal, last.open));
    if (followsGap && meals.some(meal => meal.open === open)) {
      refuse(
        'gives hours for the whole day, and meals with a gap between them: keep one or the other',
      );
    }
  }
}

/** In "月〜土 11:00-14:00, 金・祝前日 17:00-24:00", the eve of a holiday has Friday's lunch too. */
function startingHours(
  day: 'holiday' | 'holidayEve',
  week: Week,
  rule: Rule,
): Sitting[] {
  const companions = rule.group?.days.filter(isWeekday) ?? [];
  const isChange = rule.timing.kind !== 'span';
  if (
    !isChange &&
    (companions.length === 0 ||
      (day === 'holiday' && !companions.includes(SUNDAY)))
  ) {
    return week[day];
  }
  const [model = [], ...others] = (
    companions.length > 0 ? companions : WEEKDAYS
  )
    .map(weekday => week[weekday])
    .filter(sittings => !isChange || sittings.length > 0);
  return model.filter(({ open, close }) =>
    others.every(sittings =>
      sittings.some(other => other.open === open && other.close === close),
    ),
  );
}

export function limitMeal(
  week: Week,
  { days, meal, only, text }: MealLimit,
): void {
  for (const day of days) {
    week[day] = week[day].filter(sitting => {
      const served =
        mealOf(sitting) ??
        refuse(`${quote(text)} needs the hours of each meal`);
      return (served === meal) === only;
    });
  }
}

function mealOf({ meal, open, close }: Sitting): Meal | undefined {
  if (meal) return meal;
  if (close <= MID_AFTERNOON) return 'lunch';
  return open >= MID_AFTERNOON ? 'dinner' : undefined;
}
