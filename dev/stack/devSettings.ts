import { resolve } from 'node:path';
import { readSettings, settingsSchema } from '../../server/src/settings.ts';
import { localDatabaseUrl } from '../postgres.ts';

const { shape } = settingsSchema;

const devSettingsSchema = settingsSchema
  .pick({ HOST: true, PORT: true, DATA_DIR: true, BASEMAP_PATH: true })
  .extend({
    DATABASE_URL: shape.DATABASE_URL.optional(),
    PREVIEW_PORT: shape.PORT.unwrap().default(5173),
  });

/** Without DATABASE_URL, development keeps a database and a folder of its own. */
export function readDevSettings() {
  const { DATABASE_URL, ...settings } = readSettings(devSettingsSchema);
  if (DATABASE_URL) {
    return { ...settings, DATABASE_URL };
  }
  // A sample stands beside the streets of one map, so real streets get their own.
  const name = settings.BASEMAP_PATH
    ? 'cheap_eats_dev_basemap'
    : 'cheap_eats_dev';
  return {
    ...settings,
    DATABASE_URL: localDatabaseUrl(name),
    DATA_DIR: process.env.DATA_DIR ? settings.DATA_DIR : resolve('.data', name),
  };
}
