import type { Language } from '@cheap-eats/domain';
import type { Page } from '@playwright/test';
import { createRequire } from 'node:module';
import { button, shown } from '../support/browse.ts';

// The app's root is CommonJS, as React Native needs, and its exports cannot be imported by name.
const require = createRequire(new URL('../../../src/', import.meta.url));

const FEATURES = [
  'account',
  'browse',
  'filters',
  'list',
  'map',
  'meals',
  'packs',
  'reports',
  'restaurant',
  'saved',
  'settings',
  'sync',
];

/** The app's own labels, so that one tour serves both languages. */
export const wordsIn = (language: Language) => ({
  ...require('./app/i18n/commonStrings.ts').commonStrings[language],
  ...Object.fromEntries(
    FEATURES.map(name => [
      name,
      require(`./features/${name}/strings.ts`)[`${name}Strings`][language],
    ]),
  ),
});

/** Matches a label whatever fills its placeholders. */
export const anyFilling = (label: string) =>
  new RegExp(`^${label.replace(/\{\{.*?\}\}/g, '.+')}$`);

export const tapLabel = (page: Page, label: string) =>
  button(page, anyFilling(label)).first().tap();

export const seeLabel = (page: Page, label: string) =>
  shown(page, anyFilling(label)).first().waitFor();
