import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const root = path.join(__dirname, '../..');

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const packageFolder = (name: string) =>
  path.join(root, 'node_modules', name);

/** Gives the program's output. If it fails, so does this process, with the program's words. */
export function run(program: string, args: string[]) {
  const { status, stdout, stderr, error } = spawnSync(program, args, {
    cwd: root,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (status !== 0) {
    console.error(`  FAILED  ${program} ${args.join(' ')}`);
    console.error(error?.message ?? (stderr || stdout));
    process.exit(1);
  }
  return stdout;
}

export const runReactNative = (script: string, args: string[]) =>
  run(process.execPath, [
    path.join(packageFolder('react-native'), script),
    ...args,
  ]);
