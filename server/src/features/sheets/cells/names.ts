import { hash } from 'node:crypto';
import type { LatLng } from '@cheap-eats/domain';
import { toRomaji } from 'wanakana';
import { quote, refuse } from '../problems.ts';
import { usualWidth } from './text.ts';

const MAX_ID_LENGTH = 64;

export function parseId(typed: string): string {
  const id = usualWidth(typed);
  if (id.length > MAX_ID_LENGTH) {
    refuse(`is longer than ${MAX_ID_LENGTH} characters`);
  }
  if (!/[\p{L}\p{N}]/u.test(id)) refuse(`${quote(id)} has no letter or digit`);
  if (/^\d(?:\.\d+)?E\+\d+$/i.test(id)) {
    refuse(
      `${quote(id)} was rounded by a spreadsheet: format the column as text`,
    );
  }
  return id;
}

/**
 * The same for as long as the name and the spot (to about 10 m) are. Saves and
 * meals refer to ids, so this recipe must never change.
 */
export function deriveId(
  cityId: string,
  nameJa: string,
  { lat, lng }: LatLng,
): string {
  const name = usualWidth(nameJa).replace(/\s/g, '').toLowerCase();
  const digest = hash('sha256', `${name}|${lat.toFixed(4)}|${lng.toFixed(4)}`);
  return `${cityId}-${digest.slice(0, 12)}`;
}

export const hasJapanese = (text: string) =>
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u.test(text);

/** Undefined where the reading holds kanji. */
export function romanize(kana: string): string | undefined {
  const romaji = toRomaji(kana.replaceAll('・', ' ').replaceAll('ー', ''));
  if (romaji === '' || hasJapanese(romaji)) return undefined;
  return romaji.replace(/(?<=^|\s)[a-z]/g, letter => letter.toUpperCase());
}
