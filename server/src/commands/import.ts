import { importCatalog, readMenus } from '../features/catalog/index.ts';
import { printChanges } from './printChanges.ts';
import { readFiles, type ReadingFlags } from './readFiles.ts';
import { count, print } from './terminal.ts';
import { withDatabase } from './withDatabase.ts';

interface ImportFlags extends ReadingFlags {
  credit?: string[];
  dryRun?: boolean;
}

export default function importFiles(paths: string[], flags: ImportFlags) {
  return withDatabase(async db => {
    const { listings, overBudget, menus } = await readFiles(paths, {
      ...flags,
      storedMenus: await readMenus(db),
      maxLines: 50,
    });
    const places = [...listings, ...overBudget];
    const credits = flags.credit?.map(text => text.trim()).filter(Boolean);
    printChanges(
      await importCatalog(
        db,
        { listings: places, menus },
        { credits, dryRun: flags.dryRun },
      ),
    );
    const rows = `${count(places.length, 'place')} and ${count(menus.length, 'menu line')}`;
    print(
      flags.dryRun
        ? `Dry run of ${rows}. Nothing was changed.`
        : `Imported ${rows}. Phones see changes after "publish".`,
    );
  });
}
