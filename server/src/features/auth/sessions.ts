import { createHash, randomBytes } from 'node:crypto';
import type { Session, User } from '@cheap-eats/domain';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { DAY_MS, HOUR_MS, type Clock } from '../../clock.ts';
import type { Db } from '../../database/tables.ts';
import { HttpError } from '../../http/HttpError.ts';

const TOKEN_BYTES = 32;
const BEARER_HEADER = /^Bearer ([\w-]{43})$/i;
const IDLE_LIMIT_MS = 90 * DAY_MS;

// Renewing on every call would turn each read into a write.
const RENEWAL_INTERVAL_MS = HOUR_MS;

/** Who a request says it is from, and when. Only the database can confirm it. */
export interface Caller {
  tokenHash: Buffer;
  now: number;
}

export const hashToken = (token: string) =>
  createHash('sha256').update(token).digest();

export const sessionEnded = () =>
  new HttpError(401, 'session_ended', 'Sign in to do this.');

export function callerOf(request: FastifyRequest, clock: Clock): Caller {
  const token = BEARER_HEADER.exec(request.headers.authorization ?? '')?.[1];
  if (!token) {
    throw sessionEnded();
  }
  return { tokenHash: hashToken(token), now: clock.now() };
}

export async function startSession(
  db: Db,
  user: User,
  now: number,
): Promise<Session> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await db
    .insertInto('sessions')
    .values({
      token_hash: hashToken(token),
      user_id: user.id,
      expires_at: new Date(now + IDLE_LIMIT_MS),
    })
    .execute();
  return { token, user };
}

/**
 * Begins a statement with the table `session (user_id)`, which is empty unless
 * the caller is signed in. Checking and renewing then cost no round trip.
 */
export function withSession({ tokenHash, now }: Caller) {
  const at = (instant: number) => new Date(instant).toISOString();
  const renewedEnd = now + IDLE_LIMIT_MS;
  return sql`
    with session as (
      select user_id from sessions where token_hash = ${tokenHash} and expires_at > ${at(now)}
    ), renewal as (
      update sessions set expires_at = ${at(renewedEnd)} from session
      where token_hash = ${tokenHash} and expires_at < ${at(renewedEnd - RENEWAL_INTERVAL_MS)}
    )`;
}

export async function requireUserId(db: Db, caller: Caller): Promise<string> {
  const { rows } = await sql<{ user_id: string }>`
    ${withSession(caller)} select user_id from session
  `.execute(db);
  if (!rows[0]) {
    throw sessionEnded();
  }
  return rows[0].user_id;
}

/** Runs `work` in a transaction that the same user's other ones must wait for. */
export function withUserLock<Result>(
  db: Db,
  caller: Caller,
  work: (transaction: Db, userId: string) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async transaction => {
    const { rows } = await sql<{ id: string }>`
      ${withSession(caller)}
      select id from users join session on user_id = id for no key update of users
    `.execute(transaction);
    if (!rows[0]) {
      throw sessionEnded();
    }
    return work(transaction, rows[0].id);
  });
}

export async function endSession(db: Db, { tokenHash, now }: Caller) {
  await db
    .deleteFrom('sessions')
    .where('token_hash', '=', tokenHash)
    .where('expires_at', '>', new Date(now))
    .returning('user_id')
    .executeTakeFirstOrThrow(sessionEnded);
}
