import { LANGUAGES, japanDate } from '@cheap-eats/domain';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { withPhone } from '../../../bench/screen/withPhone.ts';
import { sampleCatalog } from '../../../dev/sample/index.ts';
import { sketchMap } from '../../../dev/sketchMap/index.ts';
import { openPmtiles } from '../../../server/src/features/publishing/index.ts';
import { enlargeText } from './largeText.ts';
import { tour, TOUR_POSITION } from './tour.ts';

const ANIMATION_MS = 900;

const { values: flags } = parseArgs({
  options: {
    language: { type: 'string', default: 'en' },
    width: { type: 'string', default: '390' },
    height: { type: 'string', default: '844' },
    dark: { type: 'boolean' },
    'large-text': { type: 'boolean' },
    out: { type: 'string', default: 'test-results/screenshots' },
  },
});

const language = z.enum(LANGUAGES).parse(flags.language);
const { BASEMAP_PATH } = process.env;
const tileSource = BASEMAP_PATH ? await openPmtiles(BASEMAP_PATH) : sketchMap;

await withPhone(
  {
    tileSource,
    restaurants: await sampleCatalog({ tileSource }),
    position: TOUR_POSITION,
    now: `${japanDate(Date.now())}T12:10+09:00`,
    system: 'ios',
    start: false,
    language,
    colorScheme: flags.dark ? 'dark' : 'light',
    viewport: { width: Number(flags.width), height: Number(flags.height) },
  },
  async (phone, backend) => {
    await phone.page.emulateMedia({ reducedMotion: 'reduce' });
    if (flags['large-text']) {
      await enlargeText(phone.page);
    }
    await phone.restart();
    for await (const screen of tour(phone, backend, language)) {
      await phone.page.waitForTimeout(ANIMATION_MS);
      await phone.page.screenshot({ path: `${flags.out}/${screen}.png` });
    }
  },
);
console.log(`The screenshots are in ${flags.out}.`);
