import {
  CITY_FACTS,
  cityCenter,
  type CityFacts,
  findCityFacts,
  foldText,
  haversineMeters,
  type LatLng,
} from '@cheap-eats/domain';
import { quote, refuse } from '../problems.ts';
import { PREFECTURES } from './prefecture.ts';
import { usualWidth } from './text.ts';

const NEAR_CENTRE_KM = 15;
const FARTHEST_KM = 30;

// Other cities have a 中央区, a 港区 and a 北区 too, so those need 東京都.
const TOKYO_WARD =
  /^(?:千代田|新宿|文京|台東|墨田|江東|品川|目黒|大田|世田谷|渋谷|中野|杉並|豊島|荒川|板橋|練馬|足立|葛飾|江戸川|(?:東京)?23)区/;
const SHARED_WARD = /^(?:中央|港|北)区/;
const LONE_WARD = /^[^市]+区$|^\w+[- ](?:ku|ward)\b/i;
const ADDRESS = new RegExp(
  `^(?:日本国?[、,]?)?(?:〒?\\d{3}\\D?\\d{4})?(${PREFECTURES.join('|')})?(.*)`,
);

const officialName = (city: CityFacts) => city.nameJa.replace(/市?$/, '市');

const byOfficialName = new Map(
  CITY_FACTS.map(city => [officialName(city), city]),
);
const byFoldedName = new Map(
  CITY_FACTS.flatMap(city => {
    const { nameEn, nameJa, nameKana } = city;
    const fullName = city.id === 'tokyo' ? city.prefectureJa : `${nameKana}し`;
    const names = [
      nameEn,
      nameJa,
      nameKana,
      fullName,
      `${nameEn} City`,
      `${nameEn}-shi`,
    ];
    return names.map(name => [foldText(name), city] as const);
  }),
);

const kmFrom = (city: CityFacts, position: LatLng) =>
  haversineMeters(cityCenter(city), position) / 1000;

/** By its id, or its name in English, kanji or kana. */
export const findCity = (text: string): CityFacts | undefined =>
  findCityFacts(text) ??
  byFoldedName.get(foldText(text)) ??
  cityOfJapaneseAddress(text);

/** Undefined for a ward outside Tokyo, which leaves it to the address and the position. */
export function parseCity(
  text: string,
  prefecture: string,
): CityFacts | undefined {
  const city = findCity(text) ?? cityOfJapaneseAddress(prefecture + text);
  if (city || LONE_WARD.test(text)) return city;
  return refuse(
    `${quote(text)} is not one of the ${CITY_FACTS.length} covered cities`,
  );
}

/** For a row that names no city: its address decides, else the one centre nearby. */
export const inferCity = (address: string, position: LatLng): CityFacts =>
  cityOfJapaneseAddress(address) ??
  cityOfEnglishAddress(address, position) ??
  onlyCityNear(position);

export function checkNearCity(city: CityFacts, position: LatLng): void {
  const km = kmFrom(city, position);
  if (km > FARTHEST_KM) {
    refuse(
      `the place is ${Math.round(km)} km from the centre of ${city.nameEn}, over the limit of ${FARTHEST_KM} km: check its city and coordinates`,
      'cityId',
    );
  }
}

/** Reads from the start, so that 東大阪市 is not 大阪市, nor 東京都 京都. */
function cityOfJapaneseAddress(address: string): CityFacts | undefined {
  const [, prefecture, rest = ''] =
    ADDRESS.exec(usualWidth(address).replace(/\s/g, '')) ?? [];
  if (
    TOKYO_WARD.test(rest) ||
    (prefecture === '東京都' && SHARED_WARD.test(rest))
  ) {
    return findCityFacts('tokyo');
  }
  return byOfficialName.get(rest.slice(0, rest.indexOf('市') + 1));
}

/** A part may name a ward or a prefecture, so only a city close by counts. */
const cityOfEnglishAddress = (address: string, position: LatLng) =>
  address
    .split(',')
    .map(part => byFoldedName.get(foldText(part.replace(/\d{3}-\d{4}/, ''))))
    .find(city => city && kmFrom(city, position) <= NEAR_CENTRE_KM);

function onlyCityNear(position: LatLng): CityFacts {
  const near = CITY_FACTS.filter(
    city => kmFrom(city, position) <= NEAR_CENTRE_KM,
  );
  const [city, rival] = near;
  if (city && !rival) return city;
  const found = city
    ? `${near.map(each => each.nameEn).join(' and ')} each have their centre`
    : 'no covered city has its centre';
  return refuse(
    `${found} within ${NEAR_CENTRE_KM} km: name the city`,
    'cityId',
  );
}
