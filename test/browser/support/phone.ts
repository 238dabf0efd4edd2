import type { Language, LatLng } from '@cheap-eats/domain';
import type { Browser } from '@playwright/test';
import type { Switches } from '../../../dev/preview/switches.ts';
import { recordPhone } from './recordPhone.ts';

const SWITCHES_KEY = 'preview.switches';
const LOCALES = { en: 'en-US', ja: 'ja-JP' };

export interface PhoneOptions extends Partial<
  Pick<Switches, 'network' | 'system'>
> {
  /** Without one, location permission is denied. */
  position?: LatLng;
  /** The clock starts here and runs on. Move it with `page.clock`. */
  now?: number | string;
  timeZone?: string;
  language?: Language;
  colorScheme?: 'light' | 'dark';
  viewport?: { width: number; height: number };
  /** False leaves the app unstarted until `restart()`, so that routes can be set first. */
  start?: boolean;
}

const toGeolocation = ({ lat, lng }: LatLng) => ({
  latitude: lat,
  longitude: lng,
});

/** A freshly installed app on a phone of its own. */
export async function launchPhone(
  browser: Browser,
  previewUrl: string,
  options: PhoneOptions = {},
) {
  const { position, now, network, system, start = true } = options;
  const switches = JSON.stringify({ network, system });
  const context = await browser.newContext({
    baseURL: previewUrl,
    viewport: options.viewport ?? { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    timezoneId: options.timeZone ?? 'Asia/Tokyo',
    locale: LOCALES[options.language ?? 'en'],
    colorScheme: options.colorScheme ?? 'light',
    geolocation: position && toGeolocation(position),
    permissions: position ? ['geolocation'] : [],
  });
  await context.addInitScript(
    `if (location.host) localStorage['${SWITCHES_KEY}'] ??= '${switches}'`,
  );
  if (now !== undefined) {
    await context.clock.install({ time: now });
  }
  const page = await context.newPage();
  const record = await recordPhone(page, previewUrl);

  /** Kills the app and opens it again. Works offline too. */
  async function restart() {
    await page.goto('/app/?notched');
    await page.locator('#root > *').first().waitFor({ state: 'attached' });
  }

  /** Flips the switch as the phone frame does. */
  const setNetwork = (next: Switches['network']) =>
    page.evaluate(
      ({ key, value }) => {
        localStorage.setItem(key, value);
        window.dispatchEvent(new StorageEvent('storage', { key }));
      },
      { key: SWITCHES_KEY, value: JSON.stringify({ network: next, system }) },
    );

  if (start) {
    await restart().catch(error => {
      throw new Error(
        [`The app did not start: ${error}`, ...record.faults].join('\n'),
      );
    });
  }
  return {
    page,
    context,
    ...record,
    restart,
    setNetwork,
    goOffline: () => setNetwork('airplane'),
    goOnline: () => setNetwork('wifi'),
    /** Grants location permission too. */
    async moveTo(next: LatLng) {
      await context.setGeolocation(toGeolocation(next));
      await context.grantPermissions(['geolocation']);
    },
  };
}

export type Phone = Awaited<ReturnType<typeof launchPhone>>;
