import type { LatLng, Restaurant, Timestamp } from '@cheap-eats/domain';
import { checkNearCity, inferCity, parseCity } from '../cells/city.ts';
import { deriveId, parseId } from '../cells/names.ts';
import {
  checkInJapan,
  parseDegrees,
  parsePosition,
} from '../cells/position.ts';
import { usualWidth } from '../cells/text.ts';
import { quote, refuse } from '../problems.ts';
import { keywordFinder } from './fields.ts';
import { type Offer, readOffer } from './readOffer.ts';
import type { Timetable } from './readTimetable.ts';
import type { Readers } from './readers.ts';
import type { Row } from './Row.ts';

/** A place as its own row gives it, before its chain's menu fills the gaps. */
export interface Draft
  extends
    LatLng,
    Pick<
      Restaurant,
      | 'id'
      | 'cityId'
      | 'nameJa'
      | 'nameKana'
      | 'chain'
      | 'addressText'
      | 'sample'
    > {
  offer: Offer;
  timetable: Timetable;
  updatedAt?: Timestamp;
}

const findSource = keywordFinder({ menu: 'メニュー' });
const findFlag = keywordFinder({ yes: 'true 1 はい', no: 'false 0 いいえ' });

export function readDraft(row: Row, read: Readers): Draft {
  const nameJa = readName(row);
  const addressText = readAddress(row);
  const position = row.optional('position', parsePosition) ?? {
    lat: row.required('lat', parseDegrees),
    lng: row.required('lng', parseDegrees),
  };
  checkInJapan(position);
  const city =
    row.optional('cityId', text => parseCity(text, row.lines('prefecture'))) ??
    inferCity(addressText, position);
  checkNearCity(city, position);
  row.optional('priceSource', checkFromMenu);

  return {
    id: row.optional('id', parseId) ?? deriveId(city.id, nameJa, position),
    cityId: city.id,
    nameJa,
    nameKana: row.optional('nameKana', usualWidth),
    chain: row.optional('chain', read.chain),
    lat: position.lat,
    lng: position.lng,
    addressText,
    offer: readOffer(row, read),
    timetable: read.timetable(row),
    updatedAt: row.optional('updatedAt', read.timestamp),
    sample: row.optional('sample', parseFlag) || undefined,
  };
}

/** A branch's own name, such as 天神店, follows that of its shop or chain. */
function readName(row: Row): string {
  const branch = row.optional('branch', String);
  if (!branch) return row.required('nameJa', String);

  const shop = row.optional('nameJa', String) ?? row.required('chain', String);
  if (shop.includes(branch)) return shop;
  return branch.includes(shop) ? branch : `${shop} ${branch}`;
}

/** In one cell, or in parts from the prefecture down to the building. */
function readAddress(row: Row): string {
  const address =
    row.optional('addressText', String) ??
    row.optional(
      'street',
      street => row.lines('prefecture') + row.lines('cityId') + street,
    );
  return [address, row.optional('building', String)].join(' ').trim();
}

function checkFromMenu(source: string): void {
  if (!findSource(source)) {
    refuse(`${quote(source)} is not "menu": prices come only from menus`);
  }
}

const parseFlag = (text: string) =>
  (findFlag(text) ?? refuse(`${quote(text)} is neither yes nor no`)) === 'yes';
