import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import {
  packageFolder,
  root,
  run,
  runReactNative,
  type Platform,
} from './run.ts';

const HERMESC_BY_SYSTEM: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermesc = path.join(
  packageFolder('hermes-compiler'),
  'hermesc',
  HERMESC_BY_SYSTEM[process.platform] ?? 'linux64-bin/hermesc',
);

const NOT_FOR_PHONES =
  /^(bench|dev|scripts|server|test|domain\/test)\/|^(domain|src)\/.*\.test\.tsx?$/;

/** Those of a bundle's source files that must never ship. */
export const strayFiles = (sources: string[]) =>
  sources
    .map(source => path.relative(root, source).replaceAll(path.sep, '/'))
    .filter(file => NOT_FOR_PHONES.test(file));

/** Bundles and compiles as a release build does, which leaves minifying to Hermes. */
export function buildReleaseBundle(platform: Platform, folder: string) {
  const script = path.join(folder, 'index.js');
  const sourceMap = path.join(folder, 'index.js.map');
  const bytecode = path.join(folder, 'index.hbc');
  runReactNative('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    '--reset-cache',
    `--bundle-output=${script}`,
    `--sourcemap-output=${sourceMap}`,
  ]);
  run(hermesc, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecode}`,
    script,
  ]);
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMap, 'utf8'),
  );
  return {
    sources,
    scriptBytes: statSync(script).size,
    bytecodeBytes: statSync(bytecode).size,
  };
}
