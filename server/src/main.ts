import { buildServer } from './buildServer.ts';
import { SECOND_MS } from './clock.ts';
import { connectDatabase, REQUEST_TIMEOUTS } from './database/connect.ts';
import { migrate } from './database/migrate.ts';
import { readProviders } from './features/auth/index.ts';
import { drain } from './http/drain.ts';
import { listen } from './http/listen.ts';
import { createSmtpMailer } from './mailer.ts';
import { runCommand } from './OperatorError.ts';
import { readSettings, settingsSchema } from './settings.ts';

// Inside the 30 seconds that most supervisors allow before they kill.
const DRAIN_LIMIT_MS = 25 * SECOND_MS;

// The default ten frames of a failed query all lie inside Kysely and pg.
Error.stackTraceLimit = 25;

// Keeps listening, because npm passes on a Ctrl-C that the terminal also sends.
const stopSignal = () =>
  new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));

await runCommand(async () => {
  const settings = readSettings(settingsSchema);
  const providers = readProviders(settings);

  // On a connection of its own: a migration may take longer than any request.
  const migrator = connectDatabase(settings.DATABASE_URL);
  await migrate(migrator).finally(() => migrator.destroy());

  const db = connectDatabase(settings.DATABASE_URL, {
    ...REQUEST_TIMEOUTS,
    max: settings.DATABASE_POOL_SIZE,
  });
  const server = await buildServer({
    db,
    providers,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    clock: Date,
    dataDir: settings.DATA_DIR,
    authSecret: settings.AUTH_SECRET,
    trustProxy: settings.TRUST_PROXY,
    log: { level: settings.LOG_LEVEL },
  });
  try {
    const stopped = stopSignal();
    await listen(server, settings.HOST, settings.PORT);
    await stopped;
  } finally {
    await drain(server, DRAIN_LIMIT_MS);
    await db.destroy();
  }
});
