import type { SavedPlace, Timestamp } from '@cheap-eats/domain';
import { isoTimestamp } from '../../database/isoTimestamp.ts';
import { signedInQuery } from '../auth/index.ts';

// Each of these is a whole request in one statement.

interface SavedRow extends Omit<SavedPlace, 'sample'> {
  sample: boolean;
  /** Null on the one row of a user who never saved anything. */
  saved: boolean | null;
}

export const savedRows = signedInQuery<SavedRow>(`
  select saved, restaurant_id as "restaurantId", ${isoTimestamp('changed_at')} as "savedAt",
    city_id as "cityId", name_ja as "nameJa", name_en as "nameEn", lat, lng, category,
    price_yen as "priceYen", sample, last_listed_version as "datasetVersion"
  from session
  left join saved_places using (user_id)
  left join published_places on id = restaurant_id
  order by changed_at desc, restaurant_id
`);

/**
 * The comparison is the domain's `supersedes`, made here so that it is atomic.
 * The lock makes a change that races the account's deletion find no user.
 */
export const saveChange = signedInQuery<
  { isKnown: boolean },
  [restaurantId: string, saved: boolean, at: Timestamp]
>(`
  , owner as (
    select user_id from users join session on user_id = id for key share of users
  ), place as (
    select id from restaurants where id = $3
  ), change as (
    insert into saved_places as kept (user_id, restaurant_id, saved, changed_at)
    select user_id, id, $4, $5 from owner, place
    on conflict (user_id, restaurant_id) do update
    set saved = excluded.saved, changed_at = excluded.changed_at
    where (excluded.changed_at, not excluded.saved) > (kept.changed_at, not kept.saved)
  )
  select exists (table place) as "isKnown" from owner
`);
