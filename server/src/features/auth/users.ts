import type { SignInProvider, User } from '@cheap-eats/domain';
import { lockUntilCommit } from '../../database/lockUntilCommit.ts';
import type { Db } from '../../database/tables.ts';

export interface Identity {
  provider: SignInProvider;
  subject: string;
  email: string | null;
  /** Whether the provider runs that mailbox, and so knows who holds it today. */
  emailProven: boolean;
}

/** A proven address finds its user. An unproven one always makes a new user. */
export function userForEmail(
  db: Db,
  { email, emailProven }: Pick<Identity, 'email' | 'emailProven'>,
  now: number,
): Promise<User> {
  return db
    .insertInto('users')
    .values({ email, email_proven: emailProven, created_at: new Date(now) })
    .onConflict(conflict =>
      conflict
        .column('email')
        .where(row => row.ref('email_proven'))
        .doUpdateSet({ email }),
    )
    .returning(['id', 'email'])
    .executeTakeFirstOrThrow();
}

/** The subject decides. An address matters only the first time that it is seen. */
export async function userForIdentity(
  transaction: Db,
  identity: Identity,
  sealedGrant: string | undefined,
  now: number,
): Promise<User> {
  const { provider, subject } = identity;
  await lockUntilCommit(transaction, `identity ${provider} ${subject}`);
  const known = await transaction
    .selectFrom('identities')
    .innerJoin('users', 'id', 'user_id')
    .select(['id', 'email'])
    .where('provider', '=', provider)
    .where('subject', '=', subject)
    .forKeyShare('users')
    .executeTakeFirst();
  const user = known ?? (await userForEmail(transaction, identity, now));
  await transaction
    .insertInto('identities')
    .values({ provider, subject, user_id: user.id, sealed_grant: sealedGrant })
    .onConflict(conflict => {
      const sameIdentity = conflict.columns(['provider', 'subject']);
      return sealedGrant
        ? sameIdentity.doUpdateSet({ sealed_grant: sealedGrant })
        : sameIdentity.doNothing();
    })
    .execute();
  return user;
}
