import type { Restaurant, TimeSpan } from '../../records/index.ts';
import {
  closuresSchema,
  COLUMN_FORMAT,
  priceConditionSchema,
  type CityColumns,
} from './schema.ts';
import { createDictionary, share } from './shared.ts';

interface CityRecords {
  cityId: string;
  version: number;
  restaurants: readonly Restaurant[];
}

const spanText = ({ open, close, lastOrder }: TimeSpan) =>
  lastOrder ? `${open} ${close} ${lastOrder}` : `${open} ${close}`;

function encodeSchedules(places: Restaurant[]) {
  const spans = createDictionary<string>();
  const spanCode = (span: TimeSpan) => spans.codeOf(spanText(span));
  const { values: distinct, codes } = share(
    places.map(({ hours, closures, hoursNote: note, ...place }) => ({
      periodDays: hours.map(period => period.day).join(''),
      periodSpans: hours.map(spanCode),
      mealTimes: place.mealTimes,
      holidayHours: place.holidayHours?.map(spanCode) ?? null,
      holidayEveHours: place.holidayEveHours?.map(spanCode) ?? null,
      closures: closures ? closuresSchema.parse(closures) : null,
      hoursNote: note ? { en: note.en, ja: note.ja } : null,
    })),
  );
  const schedules = {
    periodDays: share(distinct.map(row => row.periodDays)),
    periodSpans: distinct.flatMap(row => row.periodSpans),
    mealTimes: share(distinct.map(row => row.mealTimes)),
    holidayHours: share(distinct.map(row => row.holidayHours)),
    holidayEveHours: share(distinct.map(row => row.holidayEveHours)),
    closures: share(distinct.map(row => row.closures)),
    hoursNote: share(distinct.map(row => row.hoursNote)),
  };
  return { schedule: codes, schedules, spans: spans.values };
}

function encodeOffers(places: Restaurant[]) {
  const { values: distinct, codes } = share(
    places.map(({ priceCondition: condition, ...place }) => ({
      category: place.category,
      chain: place.chain ?? null,
      dishJa: place.dishJa ?? null,
      dishEn: place.dishEn ?? null,
      priceCondition: condition ? priceConditionSchema.parse(condition) : null,
      sample: place.sample ?? false,
    })),
  );
  const offers = {
    category: share(distinct.map(row => row.category)),
    chain: share(distinct.map(row => row.chain)),
    dishJa: share(distinct.map(row => row.dishJa)),
    dishEn: share(distinct.map(row => row.dishEn)),
    priceCondition: share(distinct.map(row => row.priceCondition)),
    sample: share(distinct.map(row => row.sample)),
  };
  return { offer: codes, offers };
}

/**
 * The same restaurants give the same bytes: rows go in id order, and nested
 * objects pass through their schema, which fixes the order of their keys.
 */
export function encodeCityColumns({
  cityId,
  version,
  restaurants,
}: CityRecords): CityColumns {
  const rows = [...restaurants].sort((a, b) => (a.id < b.id ? -1 : 1));
  const { offer, offers } = encodeOffers(rows);
  const { schedule, schedules, spans } = encodeSchedules(rows);
  return {
    format: COLUMN_FORMAT,
    cityId,
    version,
    size: rows.length,
    places: {
      id: rows.map(row => row.id),
      nameJa: rows.map(row => row.nameJa),
      nameEn: rows.map(row => row.nameEn),
      nameKana: rows.map(row => row.nameKana ?? null),
      addressText: rows.map(row => row.addressText),
      lat: rows.map(row => row.lat),
      lng: rows.map(row => row.lng),
      priceYen: rows.map(row => row.priceYen),
      priceCheckedAt: share(rows.map(row => row.priceCheckedAt)),
      updatedAt: share(rows.map(row => row.updatedAt)),
      offer,
      schedule,
    },
    offers,
    schedules,
    spans,
  };
}
