import { randomUUID } from 'node:crypto';
import { buildServer } from '../../server/src/buildServer.ts';
import type { Clock } from '../../server/src/clock.ts';
import { connectDatabase } from '../../server/src/database/connect.ts';
import { migrate } from '../../server/src/database/migrate.ts';
import { drain } from '../../server/src/http/drain.ts';
import { listen } from '../../server/src/http/listen.ts';
import { createSmtpMailer } from '../../server/src/mailer.ts';
import { startIdentityIssuer } from '../identityIssuer.ts';
import { startMailCatcher } from '../mailCatcher.ts';
import { ensureDatabase } from '../postgres.ts';
import { fillCatalog, type FillOptions } from './fillCatalog.ts';
import { servePreview } from './servePreview.ts';

export interface StackOptions extends Omit<FillOptions, 'db'> {
  databaseUrl: string;
  host?: string;
  /** Each is any free port by default. */
  apiPort?: number;
  previewPort?: number;
  /** A production build of the preview to serve in place of the source. */
  buildDir?: string;
  clock?: Clock;
}

/** The real API, a mail catcher, an identity issuer and the preview, in this process. */
export async function startStack(options: StackOptions) {
  const { databaseUrl, dataDir, buildDir, clock = Date } = options;
  const { host = '127.0.0.1', apiPort = 0, previewPort = 0 } = options;
  const closers: (() => Promise<unknown>)[] = [];

  async function close() {
    while (closers.length > 0) {
      await closers.pop()?.();
    }
  }

  try {
    await ensureDatabase(databaseUrl);
    const db = connectDatabase(databaseUrl);
    closers.push(() => db.destroy());
    await migrate(db);

    const mail = await startMailCatcher();
    closers.push(mail.close);
    const issuer = await startIdentityIssuer(clock);
    closers.push(issuer.close);

    const api = await buildServer({
      db,
      clock,
      dataDir,
      mailer: createSmtpMailer(mail.url, 'no-reply@example.com'),
      authSecret: randomUUID(),
      providers: issuer.providers,
      log: { level: 'error' },
    });
    closers.push(() => drain(api, 0));
    const apiUrl = await listen(api, host, apiPort);

    const preview = await servePreview({
      host,
      port: previewPort,
      buildDir,
      apiUrl,
      issuerUrl: issuer.url,
      inbox: mail.inbox,
    });
    closers.push(preview.close);

    // Last, so that a taken port is reported before the one slow step.
    await fillCatalog({ ...options, db });
    return { previewUrl: preview.url, apiUrl, smtpUrl: mail.url, close };
  } catch (error) {
    await close();
    throw error;
  }
}
