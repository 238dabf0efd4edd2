import type { MealLog, Timestamp } from '@cheap-eats/domain';
import { sql } from 'kysely';
import { isoTimestamp } from '../../database/isoTimestamp.ts';
import type { Db } from '../../database/tables.ts';
import { notFound } from '../../http/HttpError.ts';

export const mealsOf = (db: Db, userId: string) =>
  db.selectFrom('meal_logs').where('user_id', '=', userId);

export const mealsWithPlaces = (db: Db, userId: string) =>
  mealsOf(db, userId).innerJoin(
    'published_places',
    'published_places.id',
    'restaurant_id',
  );

const selectLogs = (db: Db, userId: string) =>
  mealsWithPlaces(db, userId).select([
    'meal_logs.id',
    'user_id as userId',
    'restaurant_id as restaurantId',
    'eaten_on as eatenOn',
    'price_paid_yen as pricePaidYen',
    'note',
    sql.raw<Timestamp>(isoTimestamp('created_at')).as('createdAt'),
    'city_id as cityId',
    'name_ja as nameJa',
    'name_en as nameEn',
    'sample',
  ]);

const toLog = (
  row: Omit<MealLog, 'sample'> & { sample: boolean },
): MealLog => ({
  ...row,
  sample: row.sample || undefined,
});

export async function listMeals(db: Db, userId: string): Promise<MealLog[]> {
  const rows = await selectLogs(db, userId)
    .orderBy('eaten_on', 'desc')
    .orderBy('created_at', 'desc')
    .orderBy('meal_logs.id')
    .execute();
  return rows.map(toLog);
}

export async function readMeal(db: Db, userId: string, id: string) {
  const row = await selectLogs(db, userId)
    .where('meal_logs.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('meal'));
  return toLog(row);
}
