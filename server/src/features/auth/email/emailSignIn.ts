import type { Language, Session } from '@cheap-eats/domain';
import { DAY_MS, HOUR_MS } from '../../../clock.ts';
import { invalidFields, UnavailableError } from '../../../http/HttpError.ts';
import type { Limit } from '../../limits/index.ts';
import type { AuthOptions } from '../AuthOptions.ts';
import { startSession } from '../sessions.ts';
import { userForEmail } from '../users.ts';
import { codeMail } from './codeMail.ts';
import { lockCodes, randomCode } from './codes.ts';

const CODES: Limit = { name: 'codes', max: 5, windowMs: HOUR_MS };
const WRONG_TRIES: Limit = { name: 'tries', max: 20, windowMs: DAY_MS };

// Roomy enough for a hostel behind one IP address.
const NETWORK_CODES: Limit = { name: 'ip codes', max: 100, windowMs: HOUR_MS };
const NETWORK_TRIES: Limit = { name: 'ip tries', max: 500, windowMs: HOUR_MS };

interface Applicant {
  email: string;
  network: string;
}

/** Never looks at the users, so its answer cannot tell who has an account. */
export async function sendCode(
  { db, clock, hash, limiter, mailer }: AuthOptions,
  { email, network }: Applicant,
  language: Language,
): Promise<void> {
  await limiter.take(NETWORK_CODES, network);
  const hit = await limiter.take(CODES, email);
  const code = randomCode();
  try {
    await mailer.send({ to: email, ...codeMail[language](code) });
  } catch (error) {
    await hit.refund();
    const message = 'The code could not be sent. Try again shortly.';
    throw new UnavailableError('mail_unavailable', message, error);
  }
  // Stored only once sent: a refunded code must not be there to guess.
  await db.transaction().execute(async transaction => {
    const codes = await lockCodes(transaction, hash, email, clock.now());
    await codes.add(code);
  });
}

export async function signInWithCode(
  { db, clock, hash, limiter }: AuthOptions,
  { email, network }: Applicant,
  code: string,
): Promise<Session> {
  await limiter.take(NETWORK_TRIES, network);
  // Counted as wrong until proved right, so that a burst cannot pass the limit.
  const hit = await limiter.take(WRONG_TRIES, email);
  const now = clock.now();
  // A fault is returned, not thrown: the count of wrong tries must commit.
  const outcome = await db.transaction().execute(async transaction => {
    const codes = await lockCodes(transaction, hash, email, now);
    if (codes.isEmpty) {
      return 'code_expired';
    }
    if (!(await codes.redeem(code))) {
      return 'code_wrong';
    }
    const address = { email, emailProven: true };
    const user = await userForEmail(transaction, address, now);
    return startSession(transaction, user, now);
  });
  if (typeof outcome === 'string') {
    throw invalidFields({ code: outcome });
  }
  await hit.refund();
  return outcome;
}
