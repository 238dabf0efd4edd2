import type { BadgeCode, PlainDate, SignInProvider } from '@cheap-eats/domain';
import type { Generated, Kysely } from 'kysely';
import type { CatalogTables } from '../features/catalog/tables.ts';

interface UsersTable {
  id: Generated<string>;
  email: string | null;
  /** Whether a code or a provider proved the address. Only then does it find this user. */
  email_proven: boolean;
  created_at: Date;
}

interface IdentitiesTable {
  provider: SignInProvider;
  subject: string;
  user_id: string;
  /** Apple's refresh token, encrypted, kept only to revoke it on deletion. */
  sealed_grant: string | null;
}

interface SessionsTable {
  token_hash: Buffer;
  user_id: string;
  expires_at: Date;
}

interface SignInCodesTable {
  email_hash: Buffer;
  code_hash: Buffer;
  wrong_tries: number;
  expires_at: Date;
}

interface RateLimitsTable {
  key: Buffer;
  /** The latest hits, newest first. */
  hits: Date[];
  expires_at: Date;
}

/** A removal keeps its row, so that an older save cannot bring the place back. */
interface SavedPlacesTable {
  user_id: string;
  restaurant_id: string;
  saved: boolean;
  changed_at: Date;
}

interface MealLogsTable {
  user_id: string;
  id: string;
  restaurant_id: string;
  eaten_on: PlainDate;
  price_paid_yen: number;
  note: string;
  created_at: Date;
  applied_edit_ids: Generated<string[]>;
}

interface DeletedMealsTable {
  user_id: string;
  id: string;
  /** False where the deletion overtook the log that it was meant for. */
  was_logged: boolean;
}

interface UserBadgesTable {
  user_id: string;
  code: BadgeCode;
  earned_at: Date;
}

interface AccountTables {
  users: UsersTable;
  identities: IdentitiesTable;
  sessions: SessionsTable;
  sign_in_codes: SignInCodesTable;
  rate_limits: RateLimitsTable;
  saved_places: SavedPlacesTable;
  meal_logs: MealLogsTable;
  deleted_meals: DeletedMealsTable;
  user_badges: UserBadgesTable;
}

export type Tables = CatalogTables & AccountTables;

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
