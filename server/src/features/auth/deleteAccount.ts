import type { FastifyBaseLogger } from 'fastify';
import type { AuthOptions } from './AuthOptions.ts';
import { lockCodes } from './email/codes.ts';
import { appleGrants } from './providers/appleGrants.ts';
import { requireUserId, type Caller } from './sessions.ts';

/** Gives the Apple grants that the user had. Every other table follows by cascade. */
async function deleteRows({ db, hash }: AuthOptions, caller: Caller) {
  const userId = await requireUserId(db, caller);
  return db.transaction().execute(async transaction => {
    const rows = await transaction
      .selectFrom('users')
      .leftJoin('identities', 'user_id', 'id')
      .select(['email', 'email_proven', 'sealed_grant'])
      .where('id', '=', userId)
      .execute();
    const [user] = rows;
    // Codes before the user, as sign-in locks them, so that the two cannot deadlock.
    if (user?.email && user.email_proven) {
      const codes = await lockCodes(transaction, hash, user.email, caller.now);
      await codes.endAll();
    }
    await transaction.deleteFrom('users').where('id', '=', userId).execute();
    return rows.flatMap(row => row.sealed_grant ?? []);
  });
}

/** The data goes even when Apple cannot be told. */
export async function deleteAccount(
  options: AuthOptions,
  caller: Caller,
  log: FastifyBaseLogger,
): Promise<void> {
  for (const grant of await deleteRows(options, caller)) {
    await appleGrants(options)
      ?.revoke(grant)
      .catch(err => log.warn({ err }, 'Apple did not revoke a sign-in.'));
  }
}
