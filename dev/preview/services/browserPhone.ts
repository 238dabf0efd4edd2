import type { Clock, Phone } from '@services/device';
import { readSwitches } from '../switches.ts';

const SYSTEM_VERSIONS = { android: '15', ios: '18.5' };
const { system } = readSwitches();

export const browserPhone: Phone = {
  system,
  systemVersion: SYSTEM_VERSIONS[system],
  language() {
    const { language } = readSwitches();
    if (language !== 'browser') {
      return language;
    }
    return navigator.language.startsWith('ja') ? 'ja' : 'en';
  },
  randomUuid: () => crypto.randomUUID(),
};

export const browserClock: Clock = {
  now: () => Date.now() + readSwitches().clockOffsetMs,
};
