import type { Restaurant } from '@cheap-eats/domain';
import { importRestaurants } from '../../server/src/features/catalog/index.ts';
import {
  publishCatalog,
  readServedIndex,
} from '../../server/src/features/publishing/index.ts';
import type { PublishOptions } from '../../server/src/features/publishing/publishCatalog.ts';

export interface FillOptions extends PublishOptions {
  /** Asked only when the catalogue is empty. */
  sample(): Promise<Restaurant[]>;
}

/** Fills an empty catalogue with the sample and publishes it. Any other is left alone. */
export async function fillCatalog(options: FillOptions) {
  const { db, dataDir } = options;
  const stored = await db
    .selectFrom('restaurants')
    .select('sample')
    .limit(1)
    .executeTakeFirst();
  if (!stored) {
    await importRestaurants(db, await options.sample());
  }
  const servedCities = Object.keys(await readServedIndex(dataDir));
  const wasInterrupted = stored?.sample && servedCities.length === 0;
  if (!stored || wasInterrupted) {
    // The folder may still serve a larger sample from a dropped database.
    await publishCatalog({ ...options, allowDrop: true });
  }
}
