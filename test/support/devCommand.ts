import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs what `npm run dev` runs, as a process of its own. */
export function runDevCommand(env: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: new URL('../..', import.meta.url),
    // Vite and Vitest set NODE_ENV in the process that uses them.
    env: {
      ...process.env,
      NODE_ENV: undefined,
      HOST: '',
      PORT: '0',
      PREVIEW_PORT: '0',
      BASEMAP_PATH: '',
      ...env,
    },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', text => (output.stdout += text));
  child.stderr.on('data', text => (output.stderr += text));
  const ended = once(child, 'close').then(([code]) => ({ code, ...output }));

  const waitForApp = () =>
    new Promise<string>((resolve, reject) => {
      child.stdout.on('data', () => {
        const url = /http\S+\/app\//.exec(output.stdout)?.[0];
        if (url) {
          resolve(url);
        }
      });
      ended.then(({ stderr }) => reject(new Error(stderr)));
    });

  function pressCtrlC() {
    child.kill('SIGINT');
    return ended;
  }

  return { ended, waitForApp, pressCtrlC };
}
