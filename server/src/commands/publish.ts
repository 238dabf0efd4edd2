import { publishCatalog } from '../features/publishing/index.ts';
import { publishSettings, type PublishingFlags } from './publishSettings.ts';
import { count, print } from './terminal.ts';
import { withDatabase } from './withDatabase.ts';

export default async function publish(
  flags: PublishingFlags & { allowDrop?: boolean },
) {
  const settings = await publishSettings(flags);
  const published = await withDatabase(db =>
    publishCatalog({ ...settings, db, allowDrop: flags.allowDrop }),
  );
  print(
    published.length > 0
      ? `Published ${count(published.length, 'city', 'cities')} to ${settings.dataDir}.`
      : 'No city has changed.',
  );
}
