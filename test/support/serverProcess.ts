import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { settingsSchema } from '../../server/src/settings.ts';

const MAIN = fileURLToPath(
  new URL('../../server/src/main.ts', import.meta.url),
);

const DEFAULTS = {
  // Empty counts as unset, and keeps a developer's own .env out of the test.
  ...Object.fromEntries(
    Object.keys(settingsSchema.shape).map(name => [name, '']),
  ),
  PORT: '0',
  // Required, though only a caller that names a mail catcher sends any mail.
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'no-reply@example.com',
  AUTH_SECRET: 'a secret that only these tests use',
};

/** Runs what `npm run server` runs, as one process on a free port. */
export function spawnServer(settings: Record<string, string>) {
  // A file, because reading a pipe would slow a caller that is timing the server.
  const logPath = join(tmpdir(), `cheap-eats-${randomUUID()}.log`);
  const log = openSync(logPath, 'w');
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN], {
    env: { ...process.env, ...DEFAULTS, ...settings },
    stdio: ['ignore', log, 'pipe'],
  });
  closeSync(log);
  const ended = Promise.all([once(child, 'close'), text(child.stderr!)])
    .then(([[exitCode], stderr]) => ({ exitCode, stderr }))
    .finally(() => rmSync(logPath));
  return { child, ended, readLog: () => readFileSync(logPath, 'utf8') };
}

/** Resolves once the server listens. */
export async function startServerProcess(settings: Record<string, string>) {
  const { child, ended, readLog } = spawnServer(settings);
  let url: string | undefined;
  while (!url) {
    const failure = await Promise.race([ended, sleep(50)]);
    if (failure) {
      throw new Error(`The server did not start: ${failure.stderr}`);
    }
    url = /listening at (http:[^"]+)"/.exec(readLog())?.[1];
  }

  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return ended;
  }
  return { url, stop };
}
