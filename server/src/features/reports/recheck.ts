import { sql } from 'kysely';
import type { Db } from '../../database/tables.ts';
import { selectOpenReports } from './reports.ts';

/** The most reported places first, then the oldest prices. */
export function placesToRecheck(
  db: Db,
  { cityId, limit }: { cityId?: string; limit: number },
) {
  const reported = selectOpenReports(db)
    .select([
      'restaurant_id',
      sql<number>`count(*)::integer`.as('reports'),
      sql<string>`string_agg(distinct kind, ', ')`.as('kinds'),
    ])
    .groupBy('restaurant_id')
    .as('reported');
  const queue = db
    .selectFrom('restaurants')
    .leftJoin(reported, 'reported.restaurant_id', 'restaurants.id')
    .select([
      'id',
      'name_ja',
      'city_id',
      'price_yen',
      'price_checked_at',
      'chain',
      'inherits',
      'reports',
      'kinds',
    ])
    .where('status', '=', 'listed')
    .orderBy('reports', order => order.desc().nullsLast())
    .orderBy('price_checked_at')
    .orderBy('id')
    .limit(limit);
  return (cityId ? queue.where('city_id', '=', cityId) : queue).execute();
}
