import type { PlaceSummary } from '@cheap-eats/domain';
import { sql } from 'kysely';
import type { Db } from '../../database/tables.ts';
import type { Listing } from '../sheets/menus.ts';
import type { PlaceStatus } from './tables.ts';

const ROWS_PER_STATEMENT = 2000;

export interface StoredPlace extends Listing {
  status: PlaceStatus;
  /** Left out of a write, the stored credits stay. */
  credits?: string[];
}

export interface Rewrite {
  before: (PlaceSummary & { status: PlaceStatus }) | null;
  after: StoredPlace;
}

export const selectPlaces = (db: Db) =>
  db
    .selectFrom('restaurants')
    .select(['restaurant', 'status', 'inherits', 'credits'])
    .orderBy('id', order => order.collate('C'));

/** In one city, or everywhere. */
export function listedPlaces(db: Db, cityId?: string): Promise<StoredPlace[]> {
  const listed = selectPlaces(db).where('status', '=', 'listed');
  return (cityId ? listed.where('city_id', '=', cityId) : listed).execute();
}

/** Stores the places that differ from their rows, and returns just those. */
export async function writePlaces(
  db: Db,
  places: StoredPlace[],
): Promise<Rewrite[]> {
  const rewrites: Rewrite[] = [];
  for (let start = 0; start < places.length; start += ROWS_PER_STATEMENT) {
    const batch = places.slice(start, start + ROWS_PER_STATEMENT);
    const replaced = await upsert(db, batch);
    for (const after of batch) {
      const before = replaced.get(after.restaurant.id);
      if (before !== undefined) {
        rewrites.push({ before, after });
      }
    }
  }
  return rewrites;
}

/** A new `updatedAt` alone is no change: it would cost every phone a download. */
async function upsert(db: Db, places: StoredPlace[]) {
  const { rows } = await sql<{ id: string; before: Rewrite['before'] }>`
    with differing as (
      select given.restaurant ->> 'id' as id, given.restaurant, given.status, given.inherits,
        coalesce(given.credits, stored.credits, '{}') as credits,
        case when stored.id is not null then jsonb_build_object(
          'cityId', stored.city_id, 'nameJa', stored.name_ja, 'nameEn', stored.name_en,
          'lat', stored.lat, 'lng', stored.lng, 'category', stored.category,
          'priceYen', stored.price_yen, 'status', stored.status,
          'version', stored.last_listed_version
        ) end as before,
        stored.last_listed_version > 0 as was_published
      from jsonb_to_recordset(${JSON.stringify(places)})
        as given (restaurant jsonb, status text, inherits text[], credits text[])
      left join restaurants stored on stored.id = given.restaurant ->> 'id'
      where stored.id is null
        or stored.restaurant - 'updatedAt' <> given.restaurant - 'updatedAt'
        or stored.status <> given.status
        or stored.inherits <> given.inherits
        or stored.credits <> given.credits
    ), written as (
      insert into restaurants as stored (id, restaurant, status, inherits, credits, published_as)
      select id, restaurant, status, inherits, credits, case when was_published then before end
      from differing
      on conflict (id) do update set
        restaurant = excluded.restaurant,
        status = excluded.status,
        inherits = excluded.inherits,
        credits = excluded.credits,
        published_as = coalesce(stored.published_as, excluded.published_as),
        last_listed_version = case
          when stored.city_id = excluded.restaurant ->> 'cityId'
          then stored.last_listed_version else 0 end
    )
    select id, before from differing
  `.execute(db);
  return new Map(rows.map(row => [row.id, row.before]));
}
