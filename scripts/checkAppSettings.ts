// Gradle, CocoaPods and Xcode run this: <tool> <configuration> [ENVFILE]
import path from 'node:path';
import { z } from 'zod';
import { checkBuild } from './appSettings/checkBuild.ts';
import { SettingsError } from './appSettings/parseAppSettings.ts';

const [tool, configuration, envFile] = process.argv.slice(2);

try {
  checkBuild({
    root: path.join(__dirname, '..'),
    tool: z.enum(['gradle', 'pods', 'xcode']).parse(tool),
    isRelease: configuration !== 'Debug',
    envFile,
  });
} catch (error) {
  if (!(error instanceof SettingsError)) {
    throw error;
  }
  // Xcode lists a line that starts this way among the build's errors.
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
}
