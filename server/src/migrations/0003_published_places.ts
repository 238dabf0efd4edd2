import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table restaurants add column published_as jsonb;

    create view published_places as
    select id, sample,
      coalesce(published_as ->> 'cityId', city_id) as city_id,
      coalesce(published_as ->> 'nameJa', name_ja) as name_ja,
      coalesce(published_as ->> 'nameEn', name_en) as name_en,
      coalesce((published_as -> 'lat')::float8, lat) as lat,
      coalesce((published_as -> 'lng')::float8, lng) as lng,
      coalesce(published_as ->> 'category', category) as category,
      coalesce((published_as -> 'priceYen')::integer, price_yen) as price_yen,
      coalesce((published_as -> 'version')::integer, last_listed_version) as last_listed_version
    from restaurants;
  `.execute(db);
}
