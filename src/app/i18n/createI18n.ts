import type { Language } from '@cheap-eats/domain';
import { createInstance } from 'i18next';
import { accountStrings } from '@features/account';
import { browseStrings } from '@features/browse';
import { deviceStrings } from '@features/device';
import { filtersStrings } from '@features/filters';
import { listStrings } from '@features/list';
import { locationStrings } from '@features/location';
import { mapStrings } from '@features/map';
import { mealsStrings } from '@features/meals';
import { packsStrings } from '@features/packs';
import { placesStrings } from '@features/places';
import { reportsStrings } from '@features/reports';
import { restaurantStrings } from '@features/restaurant';
import { savedStrings } from '@features/saved';
import { settingsStrings } from '@features/settings';
import { syncStrings } from '@features/sync';
import { commonStrings } from './commonStrings';

const namespaces = {
  common: commonStrings,
  account: accountStrings,
  browse: browseStrings,
  device: deviceStrings,
  filters: filtersStrings,
  list: listStrings,
  location: locationStrings,
  map: mapStrings,
  meals: mealsStrings,
  packs: packsStrings,
  places: placesStrings,
  reports: reportsStrings,
  restaurant: restaurantStrings,
  saved: savedStrings,
  settings: settingsStrings,
  sync: syncStrings,
};

type Namespaces = typeof namespaces;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof Namespaces]: Namespaces[Name]['en'] };
  }
}

const stringsIn = (language: Language) =>
  Object.fromEntries(
    Object.entries(namespaces).map(([name, strings]) => [
      name,
      strings[language],
    ]),
  );

/**
 * Hermes has no Intl.PluralRules, so i18next there asks for `_one` in Japanese
 * too. Typing each `ja` as its `en` keeps both keys present.
 */
export function createI18n(language: Language) {
  const i18n = createInstance({
    lng: language,
    defaultNS: 'common',
    resources: { en: stringsIn('en'), ja: stringsIn('ja') },
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  i18n.init();
  return i18n;
}
