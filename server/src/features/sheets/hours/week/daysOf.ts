import { MINUTES_PER_DAY } from '@cheap-eats/domain';
import { DAY_KINDS, type DayKind } from '../days.ts';
import type { Rule } from '../grammar/toRules.ts';
import type { Sitting } from './addSpan.ts';

/** Undefined on a day that never opens or never shuts. */
function closingOf(day: Sitting[]): number | undefined {
  const [last] = day.toSorted((a, b) => b.close - a.close);
  return last && last.close - last.open < MINUTES_PER_DAY
    ? last.close
    : undefined;
}

/**
 * The days that a rule speaks of. A cell's only last order reaches past its own
 * days: to all after ※ or as "30分前", and from the cell's end to those that shut
 * at the same time.
 */
export function daysOf(
  rule: Rule,
  rules: readonly Rule[],
  week: Record<DayKind, Sitting[]>,
): readonly DayKind[] {
  const { kind } = rule.timing;
  const ownDays = rule.group?.days ?? DAY_KINDS;
  const isLoneLastOrder =
    (kind === 'lastOrder' || kind === 'beforeClose') &&
    !rule.fresh.days &&
    rules.every(other => other === rule || other.timing.kind !== kind);
  if (!isLoneLastOrder) return ownDays;
  if (kind === 'beforeClose' || rule.within === 'aside') return DAY_KINDS;
  // An export lists days between semicolons, each with its own last order or none.
  const isFencedIn = rule.clause > 0 && rule.clause === rules.at(-2)?.clause;
  if (rule !== rules.at(-1) || isFencedIn) return ownDays;

  const closings = ownDays.flatMap(day => closingOf(week[day]) ?? []);
  return DAY_KINDS.filter(
    day =>
      ownDays.includes(day) ||
      closings.some(closing => closing === closingOf(week[day])),
  );
}
