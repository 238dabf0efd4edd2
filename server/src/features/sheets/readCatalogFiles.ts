import { japanDate, MAX_PRICE_YEN } from '@cheap-eats/domain';
import { Batch } from './Batch.ts';
import { hasJapanese } from './cells/names.ts';
import { readRows } from './files/readRows.ts';
import type { ChainMenu, Listing } from './menus.ts';
import {
  type Origin,
  type Problem,
  quote,
  Refusal,
  refuse,
} from './problems.ts';
import { parseOverrides } from './rows/overrides.ts';
import { createReaders } from './rows/readers.ts';

export interface ReadOptions {
  now: number;
  /** Each as `field=value`, for a column that a file lacks. */
  set?: string[];
  /** Each as `heading=field`. */
  columns?: string[];
  /** A function is called only if a branch relies on a menu that the files lack. */
  storedMenus?: readonly ChainMenu[] | (() => Promise<readonly ChainMenu[]>);
}

interface CatalogFiles {
  listings: (Listing & Origin)[];
  /** Branches whose chain's price is over the catalogue's limit. */
  overBudget: (Listing & Origin)[];
  menus: ChainMenu[];
  /** One with no `row` refuses a whole file. */
  problems: Problem[];
  /** Worth telling the operator, but no reason to stop. */
  notices: Problem[];
}

export async function readCatalogFiles(
  paths: readonly string[],
  { now, set = [], columns = [], storedMenus = [] }: ReadOptions,
): Promise<CatalogFiles> {
  const batch = new Batch(
    parseOverrides(set, columns),
    createReaders(japanDate(now)),
  );
  for (const path of paths) await addFile(batch, path);

  const places = batch.completeListings(await loadMenus(storedMenus, batch));
  const listings = places.filter(isWithinBudget);
  const overBudget = places.filter(place => !isWithinBudget(place));
  return {
    listings,
    overBudget,
    menus: batch.menus,
    problems: batch.problems.sort(
      (a, b) => a.file.localeCompare(b.file) || (a.row ?? 0) - (b.row ?? 0),
    ),
    notices: [
      ...batch.notices,
      ...overBudget.map(
        noticeThat("is not listed: its chain's price is over the limit"),
      ),
      ...listings
        .filter(lacksEnglishName)
        .map(
          noticeThat(
            'has no English name or kana reading, so it shows in Japanese',
          ),
        ),
    ],
  };
}

async function addFile(batch: Batch, file: string): Promise<void> {
  batch.layouts.clear();
  try {
    await readRows(file, batch);
    if (batch.layouts.size === 0) refuse('has no rows of data');
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    batch.problems.push({ file, cause: error.message });
  }
  const ignored = new Set([...batch.layouts].flatMap(layout => layout.ignored));
  if (ignored.size > 0) {
    batch.notices.push({
      file,
      cause: `ignored the columns ${[...ignored].map(quote).join(', ')}`,
    });
  }
}

async function loadMenus(
  stored: Required<ReadOptions>['storedMenus'],
  batch: Batch,
) {
  if (typeof stored !== 'function') return stored;
  return batch.needsStoredMenus() ? stored() : [];
}

const isWithinBudget = ({ restaurant }: Listing) =>
  restaurant.priceYen <= MAX_PRICE_YEN;

const lacksEnglishName = ({ restaurant: { nameEn, nameJa } }: Listing) =>
  nameEn === nameJa && hasJapanese(nameEn);

const noticeThat =
  (fact: string) =>
  ({ file, row, restaurant }: Listing & Origin): Problem => ({
    file,
    row,
    cause: `${quote(restaurant.nameJa)} ${fact}`,
  });
