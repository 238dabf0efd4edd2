import { z } from 'zod';

/** A calendar day in Japan, as YYYY-MM-DD. */
export type PlainDate = string;

/** An instant in ISO 8601, such as 2027-01-05T03:00:00.000Z. */
export type Timestamp = string;

/** A time of day in Japan, from 00:00 to 23:59. */
export type ClockTime = string;

/** 0 is Sunday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const LANGUAGES = ['en', 'ja'] as const;
export type Language = (typeof LANGUAGES)[number];

export const bilingualSchema = z.object({ en: z.string(), ja: z.string() });
export type Bilingual = z.infer<typeof bilingualSchema>;

export interface LatLng {
  lat: number;
  lng: number;
}

/** West, south, east, north. */
export const boundingBoxSchema = z.tuple([
  z.number(),
  z.number(),
  z.number(),
  z.number(),
]);
export type BoundingBox = z.infer<typeof boundingBoxSchema>;
