import { publishCatalog } from '../features/publishing/index.ts';
import { publishSettings, type PublishingFlags } from './publishSettings.ts';
import { count, print, warn } from './terminal.ts';
import { withDatabase } from './withDatabase.ts';

export default async function publish(
  flags: PublishingFlags & { allowDrop?: boolean },
) {
  const settings = await publishSettings(flags);
  const published = await withDatabase(db =>
    publishCatalog({ ...settings, db, allowDrop: flags.allowDrop }),
  );
  const bare = published
    .filter(city => city.tileCount === 0)
    .map(city => city.cityId);
  if (flags.tiles && bare.length > 0) {
    warn(`The base map has no streets for ${bare.join(', ')}.`);
  }
  print(
    published.length > 0
      ? `Published ${count(published.length, 'city', 'cities')} to ${settings.dataDir}.`
      : 'No city has changed.',
  );
}
