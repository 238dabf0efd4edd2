import type { PlainDate, PlaceSummary, Timestamp } from '../records/index.ts';

export interface User {
  id: string;
  /** Null where a provider gave no address. */
  email: string | null;
}

export interface Session {
  token: string;
  user: User;
}

export type SignInProvider = 'apple' | 'google';

export interface ProviderCredential {
  identityToken: string;
  /** Apple only: the raw nonce, whose SHA-256 is in the token. */
  nonce?: string;
  /** Apple only: lets the server revoke the sign-in on deletion. */
  authorizationCode?: string;
  /** Apple on Android only: where its web flow returned. Apple wants it with the code. */
  redirectUri?: string;
}

export interface SavedPlace extends PlaceSummary {
  restaurantId: string;
  savedAt: Timestamp;
  /** A version of its city that listed it. Only a later one can delist it. */
  datasetVersion: number;
}

export interface Removal {
  restaurantId: string;
  removedAt: Timestamp;
}

/** All that a phone must know for its next change to beat what it has seen. */
export interface SavedState {
  saves: SavedPlace[];
  removals: Removal[];
  serverTime: Timestamp;
}

export interface MealFields {
  eatenOn: PlainDate;
  pricePaidYen: number;
  note: string;
}

export interface NewMeal extends MealFields {
  /** A UUID made on the phone, so that a repeat adds nothing. */
  id: string;
  restaurantId: string;
}

export interface MealEdit extends Partial<MealFields> {
  /** A UUID made on the phone, so that a repeat cannot undo a later edit. */
  editId?: string;
}

export interface MealLog
  extends
    NewMeal,
    Pick<PlaceSummary, 'cityId' | 'nameJa' | 'nameEn' | 'sample'> {
  userId: string;
  createdAt: Timestamp;
}

export interface Streak {
  current: number;
  longest: number;
  lastDate: PlainDate | null;
}

export const BADGE_CODES = [
  'first_meal',
  'streak_7',
  'under_500',
  'five_cities',
] as const;
export type BadgeCode = (typeof BADGE_CODES)[number];

export interface Badge {
  code: BadgeCode;
  title: string;
  rule: string;
  earnedAt: Timestamp | null;
  progress: number;
  goal: number;
}
