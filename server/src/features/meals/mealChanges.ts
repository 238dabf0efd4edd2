import {
  MAX_MEALS_A_DAY,
  type MealEdit,
  type MealLog,
  type NewMeal,
  type PlainDate,
} from '@cheap-eats/domain';
import { sql } from 'kysely';
import type { Db } from '../../database/tables.ts';
import { HttpError, invalidFields, notFound } from '../../http/HttpError.ts';
import { withUserLock, type Caller } from '../auth/index.ts';
import { awardBadges } from './achievements.ts';
import { mealsOf, readMeal } from './mealLogs.ts';

// Far more edits than could pass while one phone waits to retry its own.
const REMEMBERED_EDITS = 100;

/** Sound only under the user's lock, which keeps racing logs from all seeing room. */
async function requireRoomOn(db: Db, userId: string, date: PlainDate) {
  const sameDay = await mealsOf(db, userId)
    .select('id')
    .where('eaten_on', '=', date)
    .execute();
  if (sameDay.length >= MAX_MEALS_A_DAY) {
    throw invalidFields({ eatenOn: 'day_full' });
  }
}

async function lookUp(db: Db, userId: string, { id, restaurantId }: NewMeal) {
  type Facts = Record<'isRepeat' | 'wasDeleted' | 'isKnownPlace', boolean>;
  const { rows } = await sql<Facts>`
    select
      exists (select from meal_logs where user_id = ${userId} and id = ${id}) as "isRepeat",
      exists (select from deleted_meals where user_id = ${userId} and id = ${id}) as "wasDeleted",
      exists (select from restaurants where id = ${restaurantId}) as "isKnownPlace"
  `.execute(db);
  return { ...rows[0] };
}

export const addMeal = (pool: Db, caller: Caller, meal: NewMeal) =>
  withUserLock(pool, caller, async (db, userId) => {
    const { isRepeat, wasDeleted, isKnownPlace } = await lookUp(
      db,
      userId,
      meal,
    );
    if (wasDeleted) {
      throw new HttpError(410, 'meal_deleted', 'This meal has been deleted.');
    }
    if (!isKnownPlace) {
      throw invalidFields({ restaurantId: 'restaurant_unknown' });
    }
    if (!isRepeat) {
      await requireRoomOn(db, userId, meal.eatenOn);
      await db
        .insertInto('meal_logs')
        .values({
          user_id: userId,
          id: meal.id,
          restaurant_id: meal.restaurantId,
          eaten_on: meal.eatenOn,
          price_paid_yen: meal.pricePaidYen,
          note: meal.note,
          created_at: new Date(caller.now),
        })
        .execute();
      await awardBadges(db, userId, caller.now);
    }
    return { isRepeat, log: await readMeal(db, userId, meal.id) };
  });

export const editMeal = (
  pool: Db,
  caller: Caller,
  id: string,
  { editId, eatenOn, pricePaidYen, note }: MealEdit,
): Promise<MealLog> =>
  withUserLock(pool, caller, async (db, userId) => {
    const before = await mealsOf(db, userId)
      .select(['eaten_on as eatenOn', 'applied_edit_ids as editIds'])
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() => notFound('meal'));
    if (editId && before.editIds.includes(editId)) {
      return readMeal(db, userId, id);
    }
    if (eatenOn && eatenOn !== before.eatenOn) {
      await requireRoomOn(db, userId, eatenOn);
    }
    const editIds = before.editIds.concat(editId ?? []);
    await db
      .updateTable('meal_logs')
      .set({
        eaten_on: eatenOn,
        price_paid_yen: pricePaidYen,
        note,
        applied_edit_ids: editIds.slice(-REMEMBERED_EDITS),
      })
      .where('user_id', '=', userId)
      .where('id', '=', id)
      .execute();
    await awardBadges(db, userId, caller.now);
    return readMeal(db, userId, id);
  });

/** Remembers the id even if it is unknown: its log may still be on the way. */
export async function deleteMeal(pool: Db, caller: Caller, id: string) {
  const { rows } = await withUserLock(pool, caller, (db, userId) =>
    sql<{ was_logged: boolean }>`
      with deleted as (
        delete from meal_logs where user_id = ${userId} and id = ${id} returning id
      )
      insert into deleted_meals as kept (user_id, id, was_logged)
      values (${userId}, ${id}, exists (table deleted))
      on conflict (user_id, id) do update set was_logged = kept.was_logged
      returning was_logged
    `.execute(db),
  );
  if (!rows[0]?.was_logged) {
    throw notFound('meal');
  }
}
