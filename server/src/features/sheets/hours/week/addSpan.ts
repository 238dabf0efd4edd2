import { quote, refuse } from '../../problems.ts';
import type { TypedSpan } from '../grammar/parseTimes.ts';
import type { DayGroup, Rule } from '../grammar/toRules.ts';
import { NOON, overlap } from '../spans.ts';
import type { Meal } from '../words/tokens.ts';

/** A span of one day, with where it came from. */
export interface Sitting extends TypedSpan {
  group?: DayGroup;
  meal?: Meal;
}

const EARLIEST_DINNER = 16 * 60;

/** OpenStreetMap's later rules replace earlier ones, but its mappers often mean to add. */
const OSM_DAY = /\b(?:Mo|Tu|We|Th|Fr|Sa|Su)\b/;

/** Puts a span into a day: beside the hours that it has, or in place of some. */
export function addSpan(
  day: Sitting[],
  typed: TypedSpan,
  rule: Rule,
): Sitting[] {
  const span = meansEvening(typed, day, rule) ? afterNoon(typed) : typed;
  const sitting = {
    group: rule.group,
    meal: rule.meal,
    lastOrder: undefined,
    ...span,
  };
  const isOutranked = day.some(
    other =>
      overlap(other, span) &&
      !rule.ownsMeal &&
      isNarrower(other.group, rule.group),
  );
  if (isOutranked) return day;

  const replaced = rule.group ? replacedBy(sitting, day, rule, rule.group) : [];
  const kept = day.filter(other => !replaced.includes(other));
  if (kept.some(other => overlap(other, span) && !other.meal && !rule.meal)) {
    refuse(`${quote(rule.text)} overlaps other hours of the same day`);
  }
  if (isOnTwelveHourClock(sitting, kept, rule)) {
    refuse(
      `${quote(rule.text)} may be before or after noon: use the 24-hour clock`,
    );
  }
  return [...kept, sitting];
}

/** A morning that is written after later hours of the same days. */
const isOutOfOrder = (span: TypedSpan, earlier: Sitting, rule: Rule) =>
  span.lacksHalf &&
  !rule.meal &&
  earlier.group === rule.group &&
  earlier.open > span.open;

/** As in 夜5時〜9時, and in the second half of 午前11時〜午後2時、5時〜9時. */
const meansEvening = (span: TypedSpan, day: Sitting[], rule: Rule) =>
  span.lacksHalf &&
  span.close <= NOON &&
  ((rule.fresh.meal &&
    rule.meal === 'dinner' &&
    span.open >= EARLIEST_DINNER - NOON) ||
    day.some(other => other.twelveHour && isOutOfOrder(span, other, rule)));

const afterNoon = ({ open, close, lastOrder }: TypedSpan): TypedSpan => ({
  open: open + NOON,
  close: close + NOON,
  lastOrder: lastOrder && lastOrder + NOON,
  twelveHour: true,
});

function replacedBy(
  sitting: Sitting,
  day: Sitting[],
  rule: Rule,
  group: DayGroup,
): Sitting[] {
  const others = day.filter(other => other.group !== group);
  if (rule.ownsMeal) return others.filter(other => isSameMeal(other, sitting));

  // An exception to the meal or the span just before it leaves the rest of the day alone.
  const anchor = rule.meal
    ? others.findLast(other => other.meal === rule.meal)
    : others.findLast(() => rule.within === '(');
  if (anchor && overlap(anchor, sitting)) {
    return others.filter(other => overlap(other, sitting));
  }

  const rivals = others.filter(other =>
    group.spans.some(span => overlap(other, span)),
  );
  const hasUsualHours =
    !rule.meal &&
    others.some(other => !other.group || OSM_DAY.test(group.text));
  if (rivals.length === 0 && !group.adds && (anchor ?? hasUsualHours)) {
    refuse(
      `${quote(`${group.text} ${rule.text}`)} may add to the usual hours or replace them: give all of those days' hours`,
    );
  }
  return others.filter(other =>
    rivals.some(rival => rival.group === other.group),
  );
}

const isNarrower = (a?: DayGroup, b?: DayGroup) =>
  a &&
  b &&
  a.days.length < b.days.length &&
  a.days.every(day => b.days.includes(day));

/** Hours with no label count as a meal when they are much like it, and not the whole day round it. */
const isSameMeal = (other: Sitting, sitting: Sitting) =>
  other.meal
    ? other.meal === sitting.meal
    : Math.abs(other.open - sitting.open) <= 90 &&
      Math.abs(other.close - sitting.close) <= 180;

const runsAllNight = ({ open, close }: Sitting) =>
  open <= NOON + 30 && close > 2 * NOON;

/** As in 昼 11:30-2:00 and "11:00-14:00, 5:00-9:00", which would read as all night and early morning. */
function isOnTwelveHourClock(
  sitting: Sitting,
  earlier: Sitting[],
  rule: Rule,
): boolean {
  if (sitting.twelveHour) return false;
  if (rule.fresh.meal && rule.meal === 'lunch') return runsAllNight(sitting);
  const endsByNoon = sitting.close <= NOON;
  if (rule.ownsMeal && rule.meal === 'dinner') {
    return endsByNoon || sitting.open < 10 * 60;
  }
  return (
    endsByNoon && earlier.some(other => isOutOfOrder(sitting, other, rule))
  );
}
