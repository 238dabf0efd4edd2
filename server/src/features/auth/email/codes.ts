import { randomInt, timingSafeEqual } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@cheap-eats/domain';
import { MINUTE_MS } from '../../../clock.ts';
import { lockUntilCommit } from '../../../database/lockUntilCommit.ts';
import type { Db } from '../../../database/tables.ts';
import type { KeyedHash } from '../../../keyedHash.ts';

export const CODE_LIFE_MINUTES = 10;
const MAX_WRONG_TRIES = 5;

export const randomCode = () =>
  String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );

/** An address's open codes, locked until the transaction ends. */
export async function lockCodes(
  transaction: Db,
  hash: KeyedHash,
  email: string,
  now: number,
) {
  const emailHash = hash('email', email);
  await lockUntilCommit(transaction, `codes ${emailHash.toString('hex')}`);
  const open = await transaction
    .selectFrom('sign_in_codes')
    .select(['code_hash', 'wrong_tries'])
    .where('email_hash', '=', emailHash)
    .where('expires_at', '>', new Date(now))
    .execute();
  const wrongTries = Math.max(0, ...open.map(row => row.wrong_tries));

  /** A new code takes over the count, so a resend buys no fresh guesses. */
  async function add(code: string) {
    const state = {
      wrong_tries: wrongTries,
      expires_at: new Date(now + CODE_LIFE_MINUTES * MINUTE_MS),
    };
    const codeHash = hash('code', email, code);
    await transaction
      .insertInto('sign_in_codes')
      .values({ email_hash: emailHash, code_hash: codeHash, ...state })
      .onConflict(conflict =>
        conflict.columns(['email_hash', 'code_hash']).doUpdateSet(state),
      )
      .execute();
  }

  async function endAll() {
    await transaction
      .deleteFrom('sign_in_codes')
      .where('email_hash', '=', emailHash)
      .execute();
  }

  /** A right code ends them all, and so does the fifth wrong one. */
  async function redeem(code: string): Promise<boolean> {
    const codeHash = hash('code', email, code);
    const isRight = open.some(row => timingSafeEqual(row.code_hash, codeHash));
    if (isRight || wrongTries + 1 >= MAX_WRONG_TRIES) {
      await endAll();
    } else {
      await transaction
        .updateTable('sign_in_codes')
        .set({ wrong_tries: wrongTries + 1 })
        .where('email_hash', '=', emailHash)
        .execute();
    }
    return isRight;
  }

  return { isEmpty: open.length === 0, add, endAll, redeem };
}
