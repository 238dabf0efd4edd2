import type {
  LatLng,
  Restaurant,
  Schedule,
  TimeSpan,
  Weekday,
} from '../../records/index.ts';
import { rememberLast } from '../rememberLast.ts';
import type { CityTables } from './parse.ts';
import { valueAt } from './shared.ts';

function decodeSpan(text: string): TimeSpan {
  const open = text.slice(0, 5);
  const close = text.slice(6, 11);
  const lastOrder = text.slice(12);
  return lastOrder ? { open, close, lastOrder } : { open, close };
}

const spansOf = rememberLast((city: CityTables) => city.spans.map(decodeSpan));

export function decodeSchedule(city: CityTables, row: number): Schedule {
  const { schedules } = city;
  const spans = spansOf(city);
  const spanAt = (code: number) => spans[code]!;
  const days = valueAt(schedules.periodDays, row);
  const start = schedules.periodStarts[row]!;
  return {
    hours: days.split('').map((day, i) => ({
      day: Number(day) as Weekday,
      ...spans[schedules.periodSpans[start + i]!]!,
    })),
    holidayHours: valueAt(schedules.holidayHours, row)?.map(spanAt),
    holidayEveHours: valueAt(schedules.holidayEveHours, row)?.map(spanAt),
    closures: valueAt(schedules.closures, row) ?? undefined,
    hoursNote: valueAt(schedules.hoursNote, row) ?? undefined,
  };
}

export const positionAt = ({ places }: CityTables, row: number): LatLng => ({
  lat: places.lat[row]!,
  lng: places.lng[row]!,
});

const withoutUndefined = (record: Restaurant) =>
  Object.fromEntries(
    Object.entries(record).filter(([, value]) => value !== undefined),
  ) as Restaurant;

export function decodeRestaurant(city: CityTables, row: number): Restaurant {
  const { places } = city;
  return withoutUndefined({
    id: places.id[row]!,
    cityId: city.cityId,
    nameJa: places.nameJa[row]!,
    nameEn: places.nameEn[row]!,
    ...positionAt(city, row),
    category: valueAt(places.category, row),
    priceYen: places.priceYen[row]!,
    priceSource: 'menu',
    priceCheckedAt: valueAt(places.priceCheckedAt, row),
    mealTimes: valueAt(places.mealTimes, row),
    addressText: places.addressText[row]!,
    updatedAt: valueAt(places.updatedAt, row),
    ...decodeSchedule(city, places.schedule[row]!),
    nameKana: places.nameKana[row] ?? undefined,
    chain: valueAt(places.chain, row) ?? undefined,
    dishJa: valueAt(places.dishJa, row) ?? undefined,
    dishEn: valueAt(places.dishEn, row) ?? undefined,
    priceCondition: valueAt(places.priceCondition, row) ?? undefined,
    sample: valueAt(places.sample, row) || undefined,
  });
}
