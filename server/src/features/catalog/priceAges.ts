import { daysBetween, isPriceOld, japanDate } from '@cheap-eats/domain';
import { sql } from 'kysely';
import type { Db } from '../../database/tables.ts';

/** For each city: how long ago its prices were checked, and how many the app calls old. */
export async function priceAgesByCity(db: Db, now: number) {
  const dates = await db
    .selectFrom('restaurants')
    .select('price_checked_at')
    .distinct()
    .execute();
  const oldDates = dates
    .map(row => row.price_checked_at)
    .filter(date => isPriceOld(date, now));
  const cities = await db
    .selectFrom('restaurants')
    .select([
      'city_id',
      sql<string>`min(price_checked_at)`.as('oldest'),
      sql<string>`percentile_disc(0.5) within group (order by price_checked_at)`.as(
        'median',
      ),
      sql<number>`count(*) filter (where price_checked_at = any(${oldDates}))::integer`.as(
        'old',
      ),
    ])
    .where('status', '=', 'listed')
    .groupBy('city_id')
    .execute();
  const today = japanDate(now);
  return new Map(
    cities.map(city => [
      city.city_id,
      {
        medianDays: daysBetween(city.median, today),
        oldestDays: daysBetween(city.oldest, today),
        oldCount: city.old,
      },
    ]),
  );
}
