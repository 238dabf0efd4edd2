import type { PlainDate } from '@cheap-eats/domain';
import {
  type ChainMenu,
  type Listing,
  menuFor,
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
import type { Row } from './rows/Row.ts';
import type { RowSink } from './rows/SheetReader.ts';
import { createTimetableReader } from './rows/timetables.ts';

type Line = Pick<Row, 'layout' | 'number'>;

const originOf = ({ layout, number }: Line): Origin => ({
  file: layout.file,
  row: number,
});

/** Gathers the rows of one import. Places stay drafts until every menu is known. */
export class Batch implements RowSink {
  readonly problems: Problem[] = [];
  readonly notices: Problem[] = [];
  /** Those that had a row. */
  readonly layouts = new Set<Layout>();

  private readonly places = new Map<string, Line & { draft: Draft }>();
  private readonly menuLines = new Map<string, Line & { menu: ChainMenu }>();
  private readonly readTimetable = createTimetableReader();

  constructor(
    readonly overrides: Overrides,
    private readonly today: PlainDate,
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
    return [...this.places.values()].some(({ draft }) =>
      hasGaps(draft, menuFor(draft, menusOf(draft.chain))),
    );
  }

  /** Completes the drafts, letting go of each so that both never fill memory. */
  takeListings(storedMenus: readonly ChainMenu[]): (Listing & Origin)[] {
    const kept = storedMenus.filter(menu => !this.menuLines.has(menuKey(menu)));
    const menusOf = menusByChain([...kept, ...this.menus]);
    const listings: (Listing & Origin)[] = [];
    for (const [id, place] of this.places) {
      this.places.delete(id);
      this.attempt(place, () => {
        const { draft, layout, number } = place;
        const { restaurant, inherits } = completeDraft(
          draft,
          menusOf(draft.chain),
        );
        listings.push({ restaurant, inherits, file: layout.file, row: number });
      });
    }
    return listings;
  }

  private addPlace(row: Row): void {
    const draft = readDraft(row, this.today, this.readTimetable);
    const twin = this.places.get(draft.id);
    if (twin) {
      const what = row.lines('id')
        ? `the id ${quote(draft.id)}`
        : 'the name and position';
      refuse(`repeats ${what} of ${describeOrigin(originOf(twin))}`, 'id');
    }
    this.places.set(draft.id, {
      layout: row.layout,
      number: row.number,
      draft,
    });
  }

  private addMenus(row: Row): void {
    const menus = readMenuLines(row, this.today);
    for (const key of menus.map(menuKey)) {
      const twin = this.menuLines.get(key);
      if (twin)
        refuse(
          `repeats the menu for ${key} of ${describeOrigin(originOf(twin))}`,
          'chain',
        );
    }
    for (const menu of menus) {
      this.menuLines.set(menuKey(menu), {
        layout: row.layout,
        number: row.number,
        menu,
      });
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
