import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { packageFolder, root, runReactNative, type Platform } from './run.ts';

interface Autolinking {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

const readPackage = (folder: string) =>
  JSON.parse(readFileSync(path.join(folder, 'package.json'), 'utf8'));

const hasNativeCode = (name: string) =>
  readdirSync(packageFolder(name)).some(
    entry => entry === 'android' || entry.endsWith('.podspec'),
  );

export const nativeModules = Object.keys(readPackage(root).dependencies).filter(
  name => name !== 'react-native' && hasNativeCode(name),
);

export function unlinkedModules(platform: Platform) {
  const { dependencies }: Autolinking = JSON.parse(
    runReactNative('cli.js', ['config', `--platform=${platform}`]),
  );
  return nativeModules.filter(name => !dependencies[name]?.platforms[platform]);
}

/** Runs codegen, and gives the modules that have a spec but got no code. */
export function ungeneratedModules(platform: Platform, folder: string) {
  runReactNative('scripts/generate-codegen-artifacts.js', [
    `--path=${root}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${folder}`,
  ]);
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  return nativeModules.filter(name => {
    const spec = readPackage(packageFolder(name)).codegenConfig?.name;
    return spec && !files.some(file => file.includes(spec));
  });
}
