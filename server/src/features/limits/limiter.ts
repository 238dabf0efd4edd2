import { sql } from 'kysely';
import { SECOND_MS, type Clock } from '../../clock.ts';
import type { Db } from '../../database/tables.ts';
import { TooManyRequestsError } from '../../http/HttpError.ts';
import type { KeyedHash } from '../../keyedHash.ts';

/** At most `max` hits in any span of `windowMs`. */
export interface Limit {
  name: string;
  max: number;
  windowMs: number;
}

interface Hit {
  /** Takes the hit back, where it turns out not to count. */
  refund(): Promise<void>;
}

export interface Limiter {
  /** Counts a hit, or throws a 429. The subject is stored only as a keyed hash. */
  take(limit: Limit, subject: string): Promise<Hit>;
}

/** Counts in PostgreSQL, so limits hold across processes and restarts. */
export function createLimiter(db: Db, clock: Clock, hash: KeyedHash): Limiter {
  async function record(key: Buffer, { max, windowMs }: Limit, now: number) {
    const { rows } = await sql`
      insert into rate_limits as kept (key, hits, expires_at)
      values (${key}, array[${new Date(now)}::timestamptz], ${new Date(now + windowMs)})
      on conflict (key) do update
      set hits = (excluded.hits || kept.hits)[1:${max}], expires_at = excluded.expires_at
      where kept.hits[${max}] is null or kept.hits[${max}] <= ${new Date(now - windowMs)}
      returning 1
    `.execute(db);
    return rows.length > 0;
  }

  async function secondsToWait(key: Buffer, limit: Limit, now: number) {
    const row = await db
      .selectFrom('rate_limits')
      .select(sql<Date | null>`hits[${limit.max}]`.as('oldest'))
      .where('key', '=', key)
      .executeTakeFirst();
    const freeAt = (row?.oldest?.getTime() ?? 0) + limit.windowMs;
    return Math.max(1, Math.ceil((freeAt - now) / SECOND_MS));
  }

  async function forget(key: Buffer, hitAt: number) {
    // Not array_remove: two hits may share a millisecond.
    const position = sql`array_position(hits, ${new Date(hitAt)})`;
    await sql`
      update rate_limits set hits = hits[:${position} - 1] || hits[${position} + 1:]
      where key = ${key} and ${position} is not null
    `.execute(db);
  }

  return {
    async take(limit, subject) {
      const key = hash('limit', limit.name, subject);
      const now = clock.now();
      if (!(await record(key, limit, now))) {
        throw new TooManyRequestsError(await secondsToWait(key, limit, now));
      }
      return { refund: () => forget(key, now) };
    },
  };
}
