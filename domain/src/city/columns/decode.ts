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

// Spelt out, because a spread takes several times as long with no JIT.
const periodOn = (day: Weekday, { open, close, lastOrder }: TimeSpan) =>
  lastOrder ? { day, open, close, lastOrder } : { day, open, close };

export function decodeSchedule(city: CityTables, row: number): Schedule {
  const { schedules } = city;
  const spans = spansOf(city);
  const spanAt = (code: number) => spans[code]!;
  const days = valueAt(schedules.periodDays, row);
  const start = schedules.periodStarts[row]!;
  return {
    hours: days
      .split('')
      .map((day, i) =>
        periodOn(
          Number(day) as Weekday,
          spans[schedules.periodSpans[start + i]!]!,
        ),
      ),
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
  const { places, offers, schedules } = city;
  const offer = places.offer[row]!;
  const schedule = places.schedule[row]!;
  return withoutUndefined({
    id: places.id[row]!,
    cityId: city.cityId,
    nameJa: places.nameJa[row]!,
    nameEn: places.nameEn[row]!,
    ...positionAt(city, row),
    category: valueAt(offers.category, offer),
    priceYen: places.priceYen[row]!,
    priceSource: 'menu',
    priceCheckedAt: valueAt(places.priceCheckedAt, row),
    mealTimes: valueAt(schedules.mealTimes, schedule),
    addressText: places.addressText[row]!,
    updatedAt: valueAt(places.updatedAt, row),
    ...decodeSchedule(city, schedule),
    nameKana: places.nameKana[row] ?? undefined,
    chain: valueAt(offers.chain, offer) ?? undefined,
    dishJa: valueAt(offers.dishJa, offer) ?? undefined,
    dishEn: valueAt(offers.dishEn, offer) ?? undefined,
    priceCondition: valueAt(offers.priceCondition, offer) ?? undefined,
    sample: valueAt(offers.sample, offer) || undefined,
  });
}
