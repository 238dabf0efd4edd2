import { type Weekday, WEEKDAYS } from '@cheap-eats/domain';
import { refuse } from '../../problems.ts';
import { DAY_NAMES, SATURDAY, SUNDAY } from '../days.ts';
import { closedDaysOf, type Closing } from '../grammar/closings.ts';
import type { DayGroup } from '../grammar/toRules.ts';
import type { Sitting } from './addSpan.ts';
import { limitMeal, type Week } from './planWeek.ts';

/** Takes the closed days and meals out of the week. */
export function closeDays(week: Week, closings: readonly Closing[]): void {
  for (const closing of closings) {
    if (closing.kind === 'mealLimit') limitMeal(week, closing);
    if (closing.kind === 'holiday' || closing.kind === 'holidayEve') {
      week[closing.kind] = [];
    }
    if (
      closing.kind === 'weekday' &&
      !closing.onHoliday &&
      !givesWay(closing.day, closings)
    ) {
      week[closing.day] = [];
    }
  }
  if (WEEKDAYS.every(day => week[day].length === 0)) {
    refuse('leaves no day of the week open');
  }
  for (const day of WEEKDAYS) {
    if (givesWay(day, closings) && week[day].length === 0) {
      week[day] = hoursOnHoliday(day, week);
    }
  }
}

const givesWay = (day: Weekday, closings: readonly Closing[]) =>
  closings.some(
    closing =>
      closing.kind === 'weekday' && closing.day === day && closing.onHoliday,
  );

/** The holiday hours, or else those during which the place is open on every other day. */
function hoursOnHoliday(day: Weekday, week: Week): Sitting[] {
  const openDays = WEEKDAYS.map(weekday => week[weekday]).filter(
    sittings => sittings.length > 0,
  );
  const isAlwaysOpen = ({ open, close }: Sitting) =>
    openDays.every(sittings =>
      sittings.some(other => other.open <= open && close <= other.close),
    );
  if (week.holiday.length > 0) return week.holiday;
  return (
    openDays.find(sittings => sittings.every(isAlwaysOpen)) ??
    refuse(
      `opens on a ${DAY_NAMES[day]} that is a holiday, so the hours need those of holidays`,
    )
  );
}

/**
 * A day with no hours is closed, unless the row suggests that it was forgotten:
 * it lists other days as the closed ones, or uses 平日 in a way that may include Saturday.
 */
export function checkEveryDay(
  week: Week,
  groups: readonly DayGroup[],
  closings: readonly Closing[],
): void {
  const settled = [
    ...closedDaysOf(closings),
    ...groups.flatMap(group => group.excluded),
  ];
  const unsettled = WEEKDAYS.filter(
    day => week[day].length === 0 && !settled.includes(day),
  );
  const listsClosedDays = closings.some(
    ({ kind }) => kind === 'weekday' || kind === 'never',
  );
  const skipsSaturday =
    unsettled.includes(SATURDAY) &&
    week[SUNDAY].length > 0 &&
    groups.some(group => group.workdays);
  if (unsettled.length > 0 && (listsClosedDays || skipsSaturday)) {
    refuse(
      `gives no hours for ${unsettled.map(day => DAY_NAMES[day]).join(', ')}, and the closed days do not say so`,
    );
  }
}
