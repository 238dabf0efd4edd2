import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Restaurant } from '@cheap-eats/domain';
import { startIdentityIssuer } from '../../dev/identityIssuer.ts';
import { startMailCatcher } from '../../dev/mailCatcher.ts';
import {
  buildServer,
  type ServerOptions,
} from '../../server/src/buildServer.ts';
import { importRestaurants } from '../../server/src/features/catalog/index.ts';
import { drain } from '../../server/src/http/drain.ts';
import { listen } from '../../server/src/http/listen.ts';
import { createSmtpMailer } from '../../server/src/mailer.ts';
import { apiClient } from './apiClient.ts';
import { createTestDatabase } from './database.ts';

interface TestServerOptions extends Partial<ServerOptions> {
  /** Imported, not published. */
  restaurants?: Restaurant[];
  /** The SQL that the database starts from. */
  dump?: string;
  /** Stops the clock there. Otherwise it is the real one until it is set. */
  now?: number | string;
}

function createTestClock(start?: number | string) {
  let stoppedAt = start === undefined ? undefined : new Date(start).getTime();
  const now = () => stoppedAt ?? Date.now();
  const set = (instant: number | string) => {
    stoppedAt = new Date(instant).getTime();
  };
  return { now, set, advance: (ms: number) => set(now() + ms) };
}

/** The real API on a free port, with its own database, SMTP server and identity issuer. */
export async function startTestServer(options: TestServerOptions = {}) {
  const { restaurants = [], dump, now, ...overrides } = options;
  const clock = createTestClock(now);
  const { db, drop } = await createTestDatabase({ dump });
  const dataDir = await mkdtemp(join(tmpdir(), 'cheap-eats-'));
  const mail = await startMailCatcher();
  const issuer = await startIdentityIssuer(clock);
  await importRestaurants(db, restaurants);

  const server = await buildServer({
    db,
    clock,
    dataDir,
    mailer: createSmtpMailer(mail.url, 'no-reply@example.com'),
    authSecret: randomUUID(),
    providers: issuer.providers,
    ...overrides,
  });
  const url = await listen(server, '127.0.0.1', 0);

  async function close() {
    await drain(server, 1000);
    await Promise.all([mail.close(), issuer.close(), drop()]);
    await rm(dataDir, { recursive: true });
  }

  return {
    url,
    db,
    dataDir,
    clock,
    mail,
    issuer,
    close,
    ...apiClient(url, mail),
  };
}
