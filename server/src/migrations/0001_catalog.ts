import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table restaurants (
      id text primary key,
      restaurant jsonb not null,
      status text not null check (status in ('listed', 'removed', 'overBudget')),
      inherits text[] not null,
      credits text[] not null,
      last_listed_version integer not null default 0,
      city_id text not null generated always as (restaurant ->> 'cityId') stored,
      name_ja text not null generated always as (restaurant ->> 'nameJa') stored,
      name_en text not null generated always as (restaurant ->> 'nameEn') stored,
      lat float8 not null generated always as ((restaurant -> 'lat')::float8) stored,
      lng float8 not null generated always as ((restaurant -> 'lng')::float8) stored,
      category text not null generated always as (restaurant ->> 'category') stored,
      price_yen integer not null
        generated always as ((restaurant -> 'priceYen')::integer) stored
        check (price_yen >= 1 and (price_yen <= 1000 or status <> 'listed')),
      price_checked_at text not null
        generated always as (restaurant ->> 'priceCheckedAt') stored,
      chain text generated always as (restaurant ->> 'chain') stored,
      sample boolean not null generated always as (restaurant ? 'sample') stored,
      digest text not null generated always as (md5(restaurant::text)) stored
    );
    create index restaurants_by_city on restaurants (city_id);

    create table chain_menus (
      key text primary key,
      menu jsonb not null,
      credits text[] not null
    );

    create table city_versions (
      city_id text not null,
      version integer not null,
      data_digest text not null,
      input_digest text not null,
      restaurant_count integer not null,
      bbox float8[] not null,
      pack_size_bytes integer not null,
      pack_sha256 text not null,
      snapshot bytea,
      created_at timestamptz not null default now(),
      primary key (city_id, version)
    );

    create table reports (
      id uuid primary key,
      restaurant_id text not null references restaurants,
      kind text not null,
      price_yen integer,
      note text,
      disputed text not null,
      received_on date not null,
      dismissed boolean not null default false
    );
  `.execute(db);
}
