import type { ClockTime, PlainDate } from './basics.ts';
import type { Category, MealTime } from './restaurant.ts';

export const BUDGETS = [500, 800, 1000] as const;
export type Budget = (typeof BUDGETS)[number];

export const SORTS = ['nearest', 'cheapest'] as const;
export type Sort = (typeof SORTS)[number];

export const WALK_LIMITS = [5, 10, 20] as const;
type WalkLimit = (typeof WALK_LIMITS)[number];

export interface FilterState {
  openNow: boolean;
  /** A chosen moment in Japan. Never set together with `openNow`. */
  openAt: { date: PlainDate; time: ClockTime } | null;
  mealTime: MealTime | 'any';
  maxPrice: Budget;
  /** None means all. */
  categories: Category[];
  maxWalkMinutes: WalkLimit | null;
  sort: Sort;
}

export const DEFAULT_FILTERS: FilterState = {
  openNow: false,
  openAt: null,
  mealTime: 'any',
  maxPrice: 1000,
  categories: [],
  maxWalkMinutes: null,
  sort: 'nearest',
};
