import { ONE_COIN_YEN, type Timestamp } from '../records/index.ts';
import type { Badge, BadgeCode, MealLog } from './records.ts';
import { measureRuns } from './streak.ts';

type CountedMeal = Pick<MealLog, 'eatenOn' | 'pricePaidYen' | 'cityId'>;

export type EarnedBadges = Partial<Record<BadgeCode, Timestamp>>;

interface BadgeRule extends Omit<Badge, 'earnedAt' | 'progress'> {
  count(meals: readonly CountedMeal[]): number;
}

const BADGE_RULES: BadgeRule[] = [
  {
    code: 'first_meal',
    title: 'First meal',
    rule: 'Log a meal',
    goal: 1,
    count: meals => meals.length,
  },
  {
    code: 'streak_7',
    title: 'Seven-day streak',
    rule: 'Log a meal on 7 days in a row',
    goal: 7,
    count: meals => measureRuns(meals.map(meal => meal.eatenOn)).longest,
  },
  {
    code: 'under_500',
    title: 'One-coin regular',
    rule: 'Log 10 meals at ¥500 or less',
    goal: 10,
    count: meals =>
      meals.filter(meal => meal.pricePaidYen <= ONE_COIN_YEN).length,
  },
  {
    code: 'five_cities',
    title: 'Five cities',
    rule: 'Log meals in 5 different cities',
    goal: 5,
    count: meals => new Set(meals.map(meal => meal.cityId)).size,
  },
];

/** All four badges. One that was earned stays whole, whatever is deleted later. */
export function describeBadges(
  meals: readonly CountedMeal[],
  earned: EarnedBadges,
): Badge[] {
  return BADGE_RULES.map(({ count, ...badge }) => {
    const earnedAt = earned[badge.code] ?? null;
    const progress = earnedAt ? badge.goal : Math.min(count(meals), badge.goal);
    return { ...badge, earnedAt, progress };
  });
}

/** The badges that these meals reach and that are not yet in `earned`. */
export function newlyEarnedBadges(
  meals: readonly CountedMeal[],
  earned: EarnedBadges,
): BadgeCode[] {
  return describeBadges(meals, earned)
    .filter(badge => !badge.earnedAt && badge.progress === badge.goal)
    .map(badge => badge.code);
}
