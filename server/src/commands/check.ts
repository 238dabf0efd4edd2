import { OperatorError } from '../OperatorError.ts';
import { readFiles, type ReadingFlags } from './readFiles.ts';
import { count, print, warn } from './terminal.ts';

/** Only a row that relies on a stored menu needs the database. */
async function storedMenus() {
  const { withDatabase } = await import('./withDatabase.ts');
  const { readMenus } = await import('../features/catalog/index.ts');
  return withDatabase(readMenus).catch(error => {
    if (!(error instanceof OperatorError)) {
      throw error;
    }
    // The rows that cannot do without a menu are then refused by name.
    warn(`Checking without the stored chain menus. ${error.message}`);
    return [];
  });
}

export default async function check(
  paths: string[],
  flags: ReadingFlags & { json?: boolean },
) {
  const { listings, menus } = await readFiles(paths, {
    ...flags,
    storedMenus,
    maxLines: Infinity,
  });
  if (!flags.json) {
    print(
      `Read ${count(listings.length, 'place')} and ${count(menus.length, 'menu line')}.`,
    );
    return;
  }
  print('[');
  listings.forEach(({ restaurant }, index) =>
    print(
      JSON.stringify(restaurant) + (index < listings.length - 1 ? ',' : ''),
    ),
  );
  print(']');
}
