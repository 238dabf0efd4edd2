import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { settingsSchema } from '../../server/src/settings.ts';

const MAIN = fileURLToPath(
  new URL('../../server/src/main.ts', import.meta.url),
);

// Empty counts as unset, and keeps a developer's own .env out of the test.
const UNSET = Object.fromEntries(
  Object.keys(settingsSchema.shape).map(name => [name, '']),
);

/** Runs what `npm run server` runs, as one process on a free port. */
export function spawnServer(settings: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN], {
    env: {
      ...process.env,
      ...UNSET,
      PORT: '0',
      MAIL_FROM: 'no-reply@example.com',
      AUTH_SECRET: 'a secret that only these tests use',
      ...settings,
    },
  });
  const ended = Promise.all([once(child, 'close'), text(child.stderr)]).then(
    ([[exitCode], stderr]) => ({ exitCode, stderr }),
  );
  return { child, ended };
}

/** Resolves once the server listens. Its later log is thrown away. */
export async function startServerProcess(settings: Record<string, string>) {
  const { child, ended } = spawnServer(settings);
  let url: string | undefined;
  const lines = createInterface(child.stdout);
  for await (const line of lines) {
    url = /listening at (http:[^"]+)/.exec(line)?.[1];
    if (url) {
      break;
    }
  }
  if (!url) {
    throw new Error(`The server did not start: ${(await ended).stderr}`);
  }
  lines.close();
  child.stdout.resume();

  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return ended;
  }
  return { url, stop };
}
