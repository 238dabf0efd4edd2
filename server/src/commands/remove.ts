import { removeRestaurants } from '../features/catalog/index.ts';
import { printChanges } from './printChanges.ts';
import { print } from './terminal.ts';
import { withDatabase } from './withDatabase.ts';

export default async function remove(ids: string[]) {
  printChanges(await withDatabase(db => removeRestaurants(db, ids)));
  print('Phones see changes after "publish".');
}
