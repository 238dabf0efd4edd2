import type {
  ProviderCredential,
  Session,
  SignInProvider,
} from '@cheap-eats/domain';
import type { FastifyBaseLogger } from 'fastify';
import { notFound } from '../../../http/HttpError.ts';
import type { AuthOptions } from '../AuthOptions.ts';
import { startSession } from '../sessions.ts';
import { userForIdentity } from '../users.ts';
import { appleGrants } from './appleGrants.ts';
import { verifyIdentity } from './verifyIdentity.ts';

export async function signInWithProvider(
  options: AuthOptions,
  name: SignInProvider,
  credential: ProviderCredential,
  log: FastifyBaseLogger,
): Promise<Session> {
  const provider = options.providers[name];
  if (!provider) {
    throw notFound('sign-in provider on this server');
  }
  const now = options.clock.now();
  const identity = await verifyIdentity(name, provider, credential, now);

  // The grant only serves a later deletion, so sign-in goes ahead without it.
  let grant: string | undefined;
  try {
    if (credential.authorizationCode) {
      grant = await appleGrants(options)?.obtain(
        identity.clientId,
        credential.authorizationCode,
        credential.redirectUri,
      );
    }
  } catch (err) {
    log.warn({ err }, 'Apple gave no refresh token.');
  }

  return options.db.transaction().execute(async transaction => {
    const user = await userForIdentity(transaction, identity, grant, now);
    return startSession(transaction, user, now);
  });
}
