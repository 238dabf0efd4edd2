import { MINUTES_PER_DAY } from '@cheap-eats/domain';
import { closingAfter, lacksHalf, minutesOf } from '../grammar/clock.ts';
import type { Rule } from '../grammar/toRules.ts';
import { holds, NOON, overlap, type Span } from '../spans.ts';
import type { Time } from '../words/tokens.ts';
import { addSpan, type Sitting } from './addSpan.ts';

/** A meal's last order that is further than this from closing only ends its menu. */
const LONGEST_WIND_DOWN = 90;

/** A day after one rule, or undefined where the rule does not fit it. */
export function changeDay(
  day: Sitting[],
  rule: Rule,
  nextDay: Sitting[],
): Sitting[] | undefined {
  const { timing } = rule;
  switch (timing.kind) {
    case 'span':
      return addSpan(day, timing.span, rule);
    case 'pause':
      return cutOut(day, timing.span);
    case 'nonstop':
      return joinUp(day);
    case 'opens':
    case 'closes':
      if (isMenuRemark(day, rule)) {
        return day.some(each => minuteIn(each, timing.time)) ? day : undefined;
      }
      return (
        rule.group &&
        (timing.kind === 'opens' ? openAt : closeAt)(day, timing.time, rule)
      );
    case 'lastOrder':
      return setLastOrders(day, timing, rule);
    case 'beforeClose':
      return stopOrdersEarly(day, timing.minutes, nextDay);
  }
}

/** "11:00-22:00(ランチは15:00まで)" tells of a menu, and not of the door. */
const isMenuRemark = (day: Sitting[], rule: Rule) =>
  rule.fresh.meal !== undefined &&
  !day.some(sitting => sitting.meal === rule.meal);

/** The latest reading of a time that falls within a sitting. */
function minuteIn(sitting: Sitting, time: Time): number | undefined {
  const shifts =
    sitting.twelveHour && lacksHalf(time)
      ? [MINUTES_PER_DAY, NOON, 0]
      : [MINUTES_PER_DAY, 0];
  return shifts
    .map(shift => minutesOf(time) + shift)
    .find(minute => holds(sitting, minute));
}

function setLastOrders(
  day: Sitting[],
  { times, forDrinks }: { times: Time[]; forDrinks?: boolean },
  rule: Rule,
): Sitting[] | undefined {
  const targets = times.map(time =>
    day.findLast(sitting => minuteIn(sitting, time)),
  );
  if (targets.includes(undefined)) return undefined;

  return day.map(sitting => {
    const minutes = times.flatMap(
      (time, index) =>
        (targets[index] === sitting && minuteIn(sitting, time)) || [],
    );
    if (minutes.length === 0) return sitting;
    const replaces = rule.fresh.days && !forDrinks;
    if (!replaces && sitting.lastOrder) minutes.push(sitting.lastOrder);
    const lastOrder = Math.min(...minutes);
    const endsMenuOnly =
      isMenuRemark(day, rule) && sitting.close - lastOrder > LONGEST_WIND_DOWN;
    return endsMenuOnly ? sitting : { ...sitting, lastOrder };
  });
}

function stopOrdersEarly(
  day: Sitting[],
  minutes: number,
  nextDay: Sitting[],
): Sitting[] | undefined {
  if (
    day.length === 0 ||
    day.some(({ open, close }) => close - minutes <= open)
  ) {
    return undefined;
  }
  return day.map(sitting => {
    const { close, lastOrder = close - minutes } = sitting;
    const staysOpen = nextDay.some(
      ({ open }) => open + MINUTES_PER_DAY <= close,
    );
    return staysOpen ? sitting : { ...sitting, lastOrder };
  });
}

const concerned = (day: Sitting[], rule: Rule) =>
  day
    .filter(sitting => !rule.ownsMeal || sitting.meal === rule.meal)
    .sort((a, b) => a.open - b.open);

function closeAt(
  day: Sitting[],
  time: Time,
  rule: Rule,
): Sitting[] | undefined {
  const sittings = concerned(day, rule);
  const [first] = sittings;
  if (!first || (first.twelveHour && lacksHalf(time))) return undefined;

  const close = closingAfter(first.open, time);
  if (close === undefined) return undefined;

  const last = sittings.findLast(sitting => sitting.open < close);
  return day.flatMap(sitting => {
    if (!sittings.includes(sitting)) return sitting;
    if (sitting.open >= close) return [];
    return sitting === last || sitting.close > close
      ? { ...sitting, close, lastOrder: undefined }
      : sitting;
  });
}

function openAt(day: Sitting[], time: Time, rule: Rule): Sitting[] | undefined {
  const sittings = concerned(day, rule);
  const open = minutesOf(time);
  const first = sittings.find(
    sitting => (sitting.lastOrder ?? sitting.close) > open,
  );
  if (
    !first ||
    open >= MINUTES_PER_DAY ||
    (first.twelveHour && lacksHalf(time))
  ) {
    return undefined;
  }

  // "ディナー17:00-23:00(土日は16:00〜)" moves dinner and keeps lunch.
  const keepsEarlier =
    open !== first.open && (rule.meal !== undefined || rule.within === '(');
  return day.flatMap(sitting => {
    if (sitting === first) return { ...sitting, open };
    const isEarlier = sittings.includes(sitting) && sitting.open < open;
    return isEarlier && !(keepsEarlier && sitting.close <= first.open)
      ? []
      : sitting;
  });
}

function joinUp(day: Sitting[]): Sitting[] | undefined {
  const [last] = day.toSorted((a, b) => b.close - a.close);
  return last && [{ ...last, open: Math.min(...day.map(({ open }) => open)) }];
}

function cutOut(day: Sitting[], pause: Span): Sitting[] | undefined {
  const around = day.filter(sitting => overlap(sitting, pause));
  const isInside = around.every(
    ({ open, close }) => open <= pause.open && pause.close < close,
  );
  if (around.length === 0 || !isInside || pause.close >= MINUTES_PER_DAY) {
    return undefined;
  }

  return day.flatMap(sitting =>
    around.includes(sitting)
      ? [
          { ...sitting, close: pause.open, lastOrder: undefined },
          { ...sitting, open: pause.close },
        ].filter(({ open, close }) => open < close)
      : sitting,
  );
}
