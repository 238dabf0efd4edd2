import type { Migration } from 'kysely';
import * as catalog from './0001_catalog.ts';
import * as accounts from './0002_accounts.ts';
import * as publishedPlaces from './0003_published_places.ts';

/** Applied in the order of their names. One that has been released never changes. */
export const migrations: Record<string, Migration> = {
  '0001_catalog': catalog,
  '0002_accounts': accounts,
  '0003_published_places': publishedPlaces,
};
