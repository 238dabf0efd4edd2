import type {
  BoundingBox,
  Category,
  PlaceSummary,
  PlainDate,
  ReportKind,
  Restaurant,
} from '@cheap-eats/domain';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';
import type { ChainMenu, MenuPart } from '../sheets/menus.ts';

/** An `overBudget` place comes back by itself when its chain's price falls. */
export type PlaceStatus = 'listed' | 'removed' | 'overBudget';

/** Rows are never deleted: saves and meals keep pointing at delisted places. */
interface RestaurantsTable {
  id: string;
  restaurant: JSONColumnType<Restaurant>;
  status: PlaceStatus;
  /** The fields of `restaurant` that follow its chain's menu. */
  inherits: readonly MenuPart[];
  credits: string[];
  /** The last version of its city that listed it, or 0. */
  last_listed_version: Generated<number>;
  /** What phones last saw of it, from an edit until the next version that lists it. */
  published_as: PlaceSummary | null;
  // PostgreSQL derives the rest from `restaurant`.
  city_id: GeneratedAlways<string>;
  name_ja: GeneratedAlways<string>;
  name_en: GeneratedAlways<string>;
  lat: GeneratedAlways<number>;
  lng: GeneratedAlways<number>;
  category: GeneratedAlways<Category>;
  price_yen: GeneratedAlways<number>;
  price_checked_at: GeneratedAlways<PlainDate>;
  chain: GeneratedAlways<string | null>;
  sample: GeneratedAlways<boolean>;
  digest: GeneratedAlways<string>;
}

/** The places as users may see them: without the edits that await publishing. */
type PublishedPlacesView = Pick<
  RestaurantsTable,
  | 'id'
  | 'sample'
  | 'city_id'
  | 'name_ja'
  | 'name_en'
  | 'lat'
  | 'lng'
  | 'category'
  | 'price_yen'
  | 'last_listed_version'
>;

interface ChainMenusTable {
  /** The chain and the prefecture. */
  key: string;
  menu: JSONColumnType<ChainMenu>;
  credits: string[];
}

/** Rows are never deleted, so that no version number is given out twice. */
export interface CityVersionsTable {
  city_id: string;
  version: number;
  /** Of the restaurants alone. */
  data_digest: string;
  /** Of everything that decides the published bytes. */
  input_digest: string;
  restaurant_count: number;
  bbox: BoundingBox;
  pack_size_bytes: number;
  pack_sha256: string;
  /** The city's rows, gzipped, for `rollback`. Only recent versions keep it. */
  snapshot: Buffer | null;
  created_at: Generated<Date>;
}

interface ReportsTable {
  id: string;
  restaurant_id: string;
  kind: ReportKind;
  price_yen: number | null;
  note: string | null;
  /** A digest of the facts in dispute. The report is open until they change. */
  disputed: string;
  received_on: PlainDate;
  dismissed: Generated<boolean>;
}

export interface CatalogTables {
  restaurants: RestaurantsTable;
  published_places: PublishedPlacesView;
  chain_menus: ChainMenusTable;
  city_versions: CityVersionsTable;
  reports: ReportsTable;
}
