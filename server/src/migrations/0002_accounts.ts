import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text,
      email_proven boolean not null,
      created_at timestamptz not null
    );
    create unique index users_by_email on users (email) where email_proven;

    create table identities (
      provider text not null,
      subject text not null,
      user_id uuid not null references users on delete cascade,
      sealed_grant text,
      primary key (provider, subject)
    );
    create index identities_by_user on identities (user_id);

    create table sessions (
      token_hash bytea primary key,
      user_id uuid not null references users on delete cascade,
      expires_at timestamptz not null
    );
    create index sessions_by_user on sessions (user_id);

    create table sign_in_codes (
      email_hash bytea not null,
      code_hash bytea not null,
      wrong_tries integer not null,
      expires_at timestamptz not null,
      primary key (email_hash, code_hash)
    );

    create table rate_limits (
      key bytea primary key,
      hits timestamptz[] not null,
      expires_at timestamptz not null
    );

    create table saved_places (
      user_id uuid not null references users on delete cascade,
      restaurant_id text not null references restaurants,
      saved boolean not null,
      changed_at timestamptz not null,
      primary key (user_id, restaurant_id)
    );

    create table meal_logs (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      restaurant_id text not null references restaurants,
      eaten_on date not null,
      price_paid_yen integer not null check (price_paid_yen between 1 and 99999),
      note text not null check (char_length(note) <= 200),
      created_at timestamptz not null,
      applied_edit_ids uuid[] not null default '{}',
      primary key (user_id, id)
    );
    create index meal_logs_by_day on meal_logs (user_id, eaten_on);

    create table deleted_meals (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      was_logged boolean not null,
      primary key (user_id, id)
    );

    create table user_badges (
      user_id uuid not null references users on delete cascade,
      code text not null,
      earned_at timestamptz not null,
      primary key (user_id, code)
    );
  `.execute(db);
}
