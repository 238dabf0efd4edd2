import { hash, randomBytes } from 'node:crypto';
import type { Session, User } from '@cheap-eats/domain';
import type { FastifyRequest } from 'fastify';
import { CompiledQuery } from 'kysely';
import { HOUR_MS, SECOND_MS, type Clock } from '../../clock.ts';
import type { Db } from '../../database/tables.ts';
import { HttpError } from '../../http/HttpError.ts';

const TOKEN_BYTES = 32;
const BEARER_HEADER = /^Bearer ([\w-]{43})$/i;
const IDLE_LIMIT_HOURS = 90 * 24;

// Renews at most hourly: on every call, it would turn each read into a write.
const WITH_SESSION = `
  with session as (
    select user_id, to_timestamp($2) + interval '${IDLE_LIMIT_HOURS} hours' as renewed_end
    from sessions where token_hash = $1 and expires_at > to_timestamp($2)
  ), renewal as (
    update sessions set expires_at = renewed_end from session
    where token_hash = $1 and expires_at < renewed_end - interval '1 hour'
  )`;

/** Who a request says it is from, and when. Only the database can confirm it. */
export interface Caller {
  tokenHash: Buffer;
  now: number;
}

export const hashToken = (token: string) => hash('sha256', token, 'buffer');

const sessionEnded = () =>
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
      expires_at: new Date(now + IDLE_LIMIT_HOURS * HOUR_MS),
    })
    .execute();
  return { token, user };
}

/**
 * A statement that can read the table `session (user_id)`, and must give no row
 * when that is empty. Checking the caller then costs no round trip. Its text is
 * fixed, so that no request pays for building it; its own values start at $3.
 */
export function signedInQuery<Row, Values extends unknown[] = []>(
  statement: string,
) {
  const text = WITH_SESSION + statement;

  const compile = ({ tokenHash, now }: Caller, ...values: Values) =>
    CompiledQuery.raw(text, [tokenHash, now / SECOND_MS, ...values]);

  async function run(db: Db, caller: Caller, ...values: Values) {
    const { rows } = await db.executeQuery<Row>(compile(caller, ...values));
    if (rows.length === 0) {
      throw sessionEnded();
    }
    return rows as [Row, ...Row[]];
  }

  return { compile, run };
}

const findUser = signedInQuery<{ user_id: string }>(
  'select user_id from session',
);

const lockUser = signedInQuery<{ user_id: string }>(
  'select user_id from users join session on user_id = id for no key update of users',
);

export async function requireUserId(db: Db, caller: Caller): Promise<string> {
  const [session] = await findUser.run(db, caller);
  return session.user_id;
}

/** Runs `work` in a transaction that the same user's other ones must wait for. */
export function withUserLock<Result>(
  db: Db,
  caller: Caller,
  work: (transaction: Db, userId: string) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async transaction => {
    const [session] = await lockUser.run(transaction, caller);
    return work(transaction, session.user_id);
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
