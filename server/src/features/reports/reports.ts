import type { PlainDate, Report } from '@cheap-eats/domain';
import { sql, type Expression } from 'kysely';
import type { Db } from '../../database/tables.ts';

/** A digest of the part of a `restaurants` row that a report of this kind doubts. */
const disputedFacts = (kind: Expression<string>) => sql<string>`
  case ${kind}
    when 'price' then md5(jsonb_build_array(
      restaurant -> 'priceYen', restaurant -> 'priceCheckedAt', restaurant -> 'priceCondition'
    )::text)
    when 'hours' then md5(jsonb_build_array(
      restaurant -> 'hours', restaurant -> 'holidayHours', restaurant -> 'holidayEveHours',
      restaurant -> 'closures', restaurant -> 'hoursNote'
    )::text)
    else ''
  end`;

export async function fileReport(db: Db, report: Report, today: PlainDate) {
  const place = await db
    .selectFrom('restaurants')
    .select(disputedFacts(sql`${report.kind}::text`).as('disputed'))
    .where('id', '=', report.restaurantId)
    .executeTakeFirst();
  if (!place) {
    return 'unknownPlace';
  }
  const inserted = await db
    .insertInto('reports')
    .values({
      id: report.id,
      restaurant_id: report.restaurantId,
      kind: report.kind,
      price_yen: report.priceYen ?? null,
      note: report.note || null,
      disputed: place.disputed,
      received_on: today,
    })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return inserted ? 'filed' : 'repeat';
}

/** Open until it is dismissed, the facts in dispute change or the place is delisted. */
export const selectOpenReports = (db: Db) =>
  db
    .selectFrom('reports')
    .innerJoin('restaurants', 'restaurants.id', 'reports.restaurant_id')
    .where('dismissed', '=', false)
    .where('status', '=', 'listed')
    .where('disputed', '=', disputedFacts(sql.ref('kind')));

export const listOpenReports = (db: Db) =>
  selectOpenReports(db)
    .select([
      'received_on',
      'restaurant_id',
      'name_ja',
      'city_id',
      'kind',
      'restaurants.price_yen as listed_price',
      'reports.price_yen as reported_price',
      'note',
    ])
    .orderBy('received_on', 'desc')
    .orderBy('restaurant_id')
    .execute();

/** Closes these places' open reports, and says how many there were. */
export async function dismissReports(db: Db, restaurantIds: string[]) {
  const { numUpdatedRows } = await db
    .updateTable('reports')
    .set({ dismissed: true })
    .where('restaurant_id', 'in', restaurantIds)
    .where('id', 'in', selectOpenReports(db).select('reports.id'))
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}
