import type {
  ClockTime,
  LatLng,
  PlainDate,
  Timestamp,
  Weekday,
} from './basics.ts';
import type { Schedule } from './schedule.ts';

export const MAX_PRICE_YEN = 1000;

/** A "one coin" meal: the largest coin in Japan is ¥500. */
export const ONE_COIN_YEN = 500;

export const CATEGORIES = [
  'ramen',
  'gyudon',
  'curry',
  'teishoku',
  'sushi',
  'udon_soba',
  'izakaya',
  'cafe',
  'conbini',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const MEAL_TIMES = ['breakfast', 'lunch', 'dinner'] as const;
export type MealTime = (typeof MEAL_TIMES)[number];

/** When `priceYen` holds. Every limit that is present applies. */
export interface PriceCondition {
  meals?: MealTime[];
  days?: Weekday[];
  exceptHolidays?: true;
  lateSurcharge?: { from: ClockTime; to: ClockTime; percent: number };
}

/** Enough to show a place whose city is not loaded, or that has been delisted. */
export interface PlaceSummary extends LatLng {
  cityId: string;
  nameJa: string;
  nameEn: string;
  category: Category;
  /** The cheapest full meal on the menu, tax included. */
  priceYen: number;
  /** An invented place, labelled as such wherever it shows. */
  sample?: true;
}

export interface Restaurant extends PlaceSummary, Schedule {
  id: string;
  priceSource: 'menu';
  priceCheckedAt: PlainDate;
  /** Always derived from `hours`. */
  mealTimes: MealTime[];
  addressText: string;
  updatedAt: Timestamp;
  nameKana?: string;
  chain?: string;
  dishJa?: string;
  dishEn?: string;
  priceCondition?: PriceCondition;
}

export function summarizePlace(place: PlaceSummary): PlaceSummary {
  const { cityId, nameJa, nameEn, lat, lng, category, priceYen } = place;
  const summary = { cityId, nameJa, nameEn, lat, lng, category, priceYen };
  return place.sample ? { ...summary, sample: true } : summary;
}
