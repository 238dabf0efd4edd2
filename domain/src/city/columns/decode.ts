import type {
  Restaurant,
  Schedule,
  TimeSpan,
  Weekday,
} from '../../records/index.ts';
import type { CityColumns } from './schema.ts';
import { valueAt } from './shared.ts';

function decodeSpan(text: string): TimeSpan {
  const open = text.slice(0, 5);
  const close = text.slice(6, 11);
  const lastOrder = text.slice(12);
  return lastOrder ? { open, close, lastOrder } : { open, close };
}

type Present<T> = { [Field in keyof T]?: NonNullable<T[Field]> };

const withoutNulls = <T extends object>(fields: T) =>
  Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== null),
  ) as Present<T>;

export function decodeSchedule(
  { schedules, spans }: CityColumns,
  row: number,
): Schedule {
  const spanAt = (code: number) => decodeSpan(spans[code]!);
  const days = valueAt(schedules.periodDays, row);
  return {
    hours: schedules.periodSpans[row]!.map((code, i) => ({
      day: Number(days[i]) as Weekday,
      ...spanAt(code),
    })),
    ...withoutNulls({
      holidayHours: valueAt(schedules.holidayHours, row)?.map(spanAt) ?? null,
      holidayEveHours:
        valueAt(schedules.holidayEveHours, row)?.map(spanAt) ?? null,
      closures: valueAt(schedules.closures, row),
      hoursNote: valueAt(schedules.hoursNote, row),
    }),
  };
}

export function decodeRestaurant(city: CityColumns, row: number): Restaurant {
  const { places } = city;
  return {
    id: places.id[row]!,
    cityId: city.cityId,
    nameJa: places.nameJa[row]!,
    nameEn: places.nameEn[row]!,
    lat: places.lat[row]!,
    lng: places.lng[row]!,
    category: valueAt(places.category, row),
    priceYen: places.priceYen[row]!,
    priceSource: 'menu',
    priceCheckedAt: valueAt(places.priceCheckedAt, row),
    mealTimes: valueAt(places.mealTimes, row),
    addressText: places.addressText[row]!,
    updatedAt: valueAt(places.updatedAt, row),
    ...decodeSchedule(city, places.schedule[row]!),
    ...withoutNulls({
      nameKana: places.nameKana[row],
      chain: valueAt(places.chain, row),
      dishJa: valueAt(places.dishJa, row),
      dishEn: valueAt(places.dishEn, row),
      priceCondition: valueAt(places.priceCondition, row),
      sample: valueAt(places.sample, row) || null,
    }),
  };
}
