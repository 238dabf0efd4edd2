import { existsSync } from 'node:fs';
import { listedPlaces, readMenus } from '../features/catalog/index.ts';
import { writeCatalogFile, writeMenuFile } from '../features/sheets/index.ts';
import { OperatorError } from '../OperatorError.ts';
import { callersPath, toCityId } from './arguments.ts';
import { count, print } from './terminal.ts';
import { withDatabase } from './withDatabase.ts';

interface ExportFlags {
  city?: string;
  menus?: boolean;
  overwrite?: boolean;
}

export default async function exportFile(file: string, flags: ExportFlags) {
  const path = callersPath(file);
  if (existsSync(path) && !flags.overwrite) {
    throw new OperatorError(`${file} exists. To replace it, add --overwrite.`);
  }
  if (flags.menus) {
    const menus = await withDatabase(readMenus);
    await writeMenuFile(path, menus);
    print(`Wrote ${count(menus.length, 'menu line')} to ${file}.`);
  } else {
    const cityId = flags.city && toCityId(flags.city);
    const places = await withDatabase(db => listedPlaces(db, cityId));
    await writeCatalogFile(path, places);
    print(`Wrote ${count(places.length, 'place')} to ${file}.`);
    if (places.some(place => place.inherits.length > 0)) {
      print(
        'Cells that follow a chain\'s menu are empty; "export --menus" writes those.',
      );
    }
  }
}
