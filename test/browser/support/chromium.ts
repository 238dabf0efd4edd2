import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';
import { OperatorError } from '../../../server/src/OperatorError.ts';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : COMMANDS.flatMap(command =>
        PATH.split(delimiter).map(folder => join(folder, command)),
      );
  const found = candidates.find(path => existsSync(path));
  if (!found) {
    throw new OperatorError(
      `Chromium is not ${CHROMIUM_PATH ? `at ${CHROMIUM_PATH}` : 'on PATH'}. Install it, or set CHROMIUM_PATH to its program.`,
    );
  }
  return found;
}

export const chromiumOptions = (): LaunchOptions => ({
  executablePath: findChromium(),
  // Nothing leaves this machine, whatever a page or the browser asks for.
  args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
});
