import { z } from 'zod';
import type { FieldFault } from './faults.ts';

export const SIGN_IN_CODE_LENGTH = 6;
export const MAX_PRICE_PAID_YEN = 99_999;
export const MAX_NOTE_LENGTH = 200;

const MAX_EMAIL_LENGTH = 254;
const MAX_RESTAURANT_ID_LENGTH = 100;

// A Japanese keyboard's yen key may type a backslash.
const TYPED_YEN = /^[¥\\]?\s*(\d+|\d{1,3}(?:,\d{3})+)\s*円?$/;

export const fault = (error: FieldFault) => ({ error });

/** Reads ７８０, ¥780, 780円 and 1,000. Anything but whole yen gives undefined. */
export function parseYen(text: string): number | undefined {
  const digits = TYPED_YEN.exec(text.normalize('NFKC').trim())?.[1];
  return digits === undefined ? undefined : Number(digits.replace(/,/g, ''));
}

/** In code points, as PostgreSQL counts, so that 🍜 is one. */
export const noteLength = (note: string) => Array.from(note).length;

const isLoneSurrogate = (character: string) =>
  character.length === 1 && character >= '\ud800' && character <= '\udfff';

/** PostgreSQL refuses NUL, and UTF-8 cannot carry half a surrogate pair. */
const isStorable = (text: string) =>
  !text.includes('\0') && !Array.from(text).some(isLoneSurrogate);

// The HTML pattern admits old Japanese carrier addresses, such as a..b@docomo.ne.jp.
export const emailSchema = z
  .string(fault('email_invalid'))
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { ...fault('email_invalid'), abort: true })
  .regex(z.regexes.html5Email, fault('email_invalid'))
  .regex(/\.[a-z][a-z0-9-]+$/, fault('email_invalid'));

export const signInCodeSchema = z
  .string(fault('code_invalid'))
  .overwrite(text => text.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), fault('code_invalid'));

export const yenSchema = z
  .int(fault('price_invalid'))
  .min(1, fault('price_invalid'))
  .max(MAX_PRICE_PAID_YEN, fault('price_invalid'));

/** A price as the text of a form's field. */
export const typedYenSchema = z.string().transform(parseYen).pipe(yenSchema);

export const noteSchema = z
  .string(fault('text_invalid'))
  .refine(note => noteLength(note) <= MAX_NOTE_LENGTH, fault('note_too_long'))
  .refine(isStorable, fault('text_invalid'))
  .meta({ maxLength: MAX_NOTE_LENGTH });

export const restaurantIdSchema = z
  .string(fault('restaurant_unknown'))
  .min(1, fault('restaurant_unknown'))
  .max(MAX_RESTAURANT_ID_LENGTH, fault('restaurant_unknown'))
  .refine(isStorable, fault('restaurant_unknown'));
