import { LANGUAGES } from '@cheap-eats/domain';
import type { Unsubscribe } from '@services/device';
import { z } from 'zod';

const STORAGE_KEY = 'preview.switches';

/** By default no switch overrides the browser. */
const switchesSchema = z.object({
  /** "browser", "denied", or a key of `STANDPOINTS`. */
  location: z.string().catch('browser'),
  clockOffsetMs: z.number().catch(0),
  network: z.enum(['wifi', 'mobile', 'airplane']).catch('wifi'),
  language: z.enum(['browser', ...LANGUAGES]).catch('browser'),
  system: z.enum(['android', 'ios']).catch('android'),
});

/** What the phone frame sets and the stand-ins obey. */
export type Switches = z.infer<typeof switchesSchema>;

const load = () =>
  switchesSchema.parse(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'));

let current = load();
const changes = new EventTarget();

// The frame and the app are two documents, so each hears the other's writes.
window.addEventListener('storage', () => {
  const previous = current;
  current = load();
  for (const name of switchesSchema.keyof().options) {
    if (current[name] !== previous[name]) {
      changes.dispatchEvent(new Event(name));
    }
  }
});

export const readSwitches = () => current;

export function writeSwitches(change: Partial<Switches>) {
  current = { ...current, ...change };
  localStorage.setItem(STORAGE_KEY, JSON.stringify(current));
}

export function watchSwitch(
  name: keyof Switches,
  onChange: () => void,
): Unsubscribe {
  changes.addEventListener(name, onChange);
  return () => changes.removeEventListener(name, onChange);
}
