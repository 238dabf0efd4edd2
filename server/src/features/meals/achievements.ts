import {
  BADGE_CODES,
  computeStreak,
  describeBadges,
  japanDate,
  newlyEarnedBadges,
  type EarnedBadges,
} from '@cheap-eats/domain';
import type { Db } from '../../database/tables.ts';
import { mealsOf, mealsWithPlaces } from './mealLogs.ts';

const countedMeals = (db: Db, userId: string) =>
  mealsWithPlaces(db, userId)
    .select([
      'eaten_on as eatenOn',
      'price_paid_yen as pricePaidYen',
      'city_id as cityId',
    ])
    .execute();

async function earnedBadges(db: Db, userId: string): Promise<EarnedBadges> {
  const rows = await db
    .selectFrom('user_badges')
    .select(['code', 'earned_at'])
    .where('user_id', '=', userId)
    .execute();
  return Object.fromEntries(
    rows.map(row => [row.code, row.earned_at.toISOString()]),
  );
}

/** Worked out on each read, since an edit or the passing of a day can change it. */
export async function readStreak(db: Db, userId: string, now: number) {
  const days = await mealsOf(db, userId)
    .select('eaten_on')
    .distinct()
    .execute();
  return computeStreak(
    days.map(day => day.eaten_on),
    japanDate(now),
  );
}

export async function readBadges(db: Db, userId: string) {
  const meals = await countedMeals(db, userId);
  return describeBadges(meals, await earnedBadges(db, userId));
}

export async function awardBadges(db: Db, userId: string, now: number) {
  const earned = await earnedBadges(db, userId);
  if (BADGE_CODES.every(code => earned[code])) {
    return;
  }
  const codes = newlyEarnedBadges(await countedMeals(db, userId), earned);
  for (const code of codes) {
    await db
      .insertInto('user_badges')
      .values({ user_id: userId, code, earned_at: new Date(now) })
      .execute();
  }
}
