import {
  type ChainMenu,
  type Listing,
  menuKey,
  menusByChain,
} from './menus.ts';
import {
  describeOrigin,
  type Origin,
  type Problem,
  quote,
  Refusal,
  refuse,
} from './problems.ts';
import { completeDraft, hasGaps } from './rows/completeDraft.ts';
import { headingOf, type Layout } from './rows/layout.ts';
import type { Overrides } from './rows/overrides.ts';
import { type Draft, readDraft } from './rows/readDraft.ts';
import { readMenuLines } from './rows/readMenuLines.ts';
import type { Readers } from './rows/readers.ts';
import type { Row } from './rows/Row.ts';
import type { RowSink } from './rows/SheetReader.ts';

type Line = Pick<Row, 'layout' | 'number'>;

type Branch = Origin & { line: Line; draft: Draft };

const originOf = ({ layout, number }: Line): Origin => ({
  file: layout.file,
  row: number,
});

const locate = ({ restaurant, inherits }: Listing, line: Line) => ({
  restaurant,
  inherits,
  ...originOf(line),
});

/** Gathers the rows of one import. Branches stay drafts until every menu is known. */
export class Batch implements RowSink {
  readonly problems: Problem[] = [];
  readonly notices: Problem[] = [];
  /** Those that had a row. */
  readonly layouts = new Set<Layout>();

  private readonly places = new Map<string, (Listing & Origin) | Branch>();
  private readonly menuLines = new Map<string, Origin & { menu: ChainMenu }>();

  constructor(
    readonly overrides: Overrides,
    private readonly readers: Readers,
  ) {}

  get menus(): ChainMenu[] {
    return [...this.menuLines.values()].map(line => line.menu);
  }

  add(row: Row): void {
    this.layouts.add(row.layout);
    this.attempt(row, () => {
      row.checkWidth();
      if (row.layout.kind === 'menus') this.addMenus(row);
      else this.addPlace(row);
    });
  }

  /** Whether some branch relies on a menu that the files lack. */
  needsStoredMenus(): boolean {
    const menusOf = menusByChain(this.menus);
    return [...this.places.values()].some(
      place =>
        'draft' in place && hasGaps(place.draft, menusOf(place.draft.chain)),
    );
  }

  completeListings(storedMenus: readonly ChainMenu[]): (Listing & Origin)[] {
    const kept = storedMenus.filter(menu => !this.menuLines.has(menuKey(menu)));
    const menusOf = menusByChain([...kept, ...this.menus]);
    const listings: (Listing & Origin)[] = [];
    for (const place of this.places.values()) {
      if ('draft' in place) {
        const { line, draft } = place;
        this.attempt(line, () =>
          listings.push(
            locate(completeDraft(draft, menusOf(draft.chain)), line),
          ),
        );
      } else {
        listings.push(place);
      }
    }
    return listings;
  }

  private addPlace(row: Row): void {
    const draft = readDraft(row, this.readers);
    const twin = this.places.get(draft.id);
    if (twin) {
      const what = row.lines('id')
        ? `the id ${quote(draft.id)}`
        : 'the name and position';
      refuse(`repeats ${what} of ${describeOrigin(twin)}`, 'id');
    }
    const line = { layout: row.layout, number: row.number };
    this.places.set(
      draft.id,
      draft.chain
        ? { line, draft, ...originOf(line) }
        : locate(completeDraft(draft, []), line),
    );
  }

  private addMenus(row: Row): void {
    const menus = readMenuLines(row, this.readers);
    for (const key of menus.map(menuKey)) {
      const twin = this.menuLines.get(key);
      if (twin) {
        refuse(
          `repeats the menu for ${key} of ${describeOrigin(twin)}`,
          'chain',
        );
      }
    }
    for (const menu of menus) {
      this.menuLines.set(menuKey(menu), { menu, ...originOf(row) });
    }
  }

  private attempt(line: Line, read: () => void): void {
    try {
      read();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const column = error.field && headingOf(line.layout, error.field);
      this.problems.push({ ...originOf(line), column, cause: error.message });
    }
  }
}
