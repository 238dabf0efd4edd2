import {
  openPmtiles,
  type PublishProgress,
} from '../features/publishing/index.ts';
import { OperatorError } from '../OperatorError.ts';
import { readSettings, settingsSchema } from '../settings.ts';
import { callersPath } from './arguments.ts';
import { count, megabytes, print } from './terminal.ts';

export interface PublishingFlags {
  /** False under --no-tiles. */
  tiles: boolean;
}

// Taken before .env is loaded: a path in that file is the project's, not the caller's.
const callersBaseMap = process.env.BASEMAP_PATH;

function openBaseMap(path: string | undefined) {
  if (!path) {
    throw new OperatorError(
      'BASEMAP_PATH is not set. Set it to a PMTiles archive (docs/packs.md says how to make one), or add --no-tiles for packs without streets.',
    );
  }
  return openPmtiles(callersBaseMap ? callersPath(path) : path);
}

function onProgress({
  cityId,
  edition,
  tileCount,
  done,
  total,
}: PublishProgress) {
  const contents = [
    count(edition.restaurantCount, 'place'),
    count(tileCount, 'tile'),
    megabytes(edition.packSizeBytes),
  ];
  print(
    `[${done}/${total}] ${cityId} version ${edition.datasetVersion}: ${contents.join(', ')}`,
  );
}

export async function publishSettings({ tiles }: PublishingFlags) {
  const settings = readSettings(
    settingsSchema.pick({ DATA_DIR: true, BASEMAP_PATH: true }),
  );
  return {
    dataDir: settings.DATA_DIR,
    tileSource: tiles ? await openBaseMap(settings.BASEMAP_PATH) : null,
    onProgress,
  };
}
