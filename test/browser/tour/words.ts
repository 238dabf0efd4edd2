import type { Language } from '@cheap-eats/domain';
import { commonStrings } from '../../../src/app/i18n/commonStrings.ts';
import { accountStrings } from '../../../src/features/account/strings.ts';
import { browseStrings } from '../../../src/features/browse/strings.ts';
import { filtersStrings } from '../../../src/features/filters/strings.ts';
import { mapStrings } from '../../../src/features/map/strings.ts';
import { mealsStrings } from '../../../src/features/meals/strings.ts';
import { packsStrings } from '../../../src/features/packs/strings.ts';
import { reportsStrings } from '../../../src/features/reports/strings.ts';
import { restaurantStrings } from '../../../src/features/restaurant/strings.ts';
import { savedStrings } from '../../../src/features/saved/strings.ts';
import { settingsStrings } from '../../../src/features/settings/strings.ts';
import { syncStrings } from '../../../src/features/sync/strings.ts';

/** The app's own labels, so that one tour serves both languages. */
export const wordsIn = (language: Language) => ({
  ...commonStrings[language],
  account: accountStrings[language],
  browse: browseStrings[language],
  filters: filtersStrings[language],
  map: mapStrings[language],
  meals: mealsStrings[language],
  packs: packsStrings[language],
  reports: reportsStrings[language],
  restaurant: restaurantStrings[language],
  saved: savedStrings[language],
  settings: settingsStrings[language],
  sync: syncStrings[language],
});

/** Matches a label whatever fills its placeholders. */
export const anyFilling = (label: string) =>
  new RegExp(`^${label.replace(/\{\{.*?\}\}/g, '.+')}$`);
