import type { Page } from '@playwright/test';

const SIZES = Array.from({ length: 40 }, (_, size) => size);

const scale = (scope: string, factorFor: (size: number) => number) =>
  SIZES.map(
    size =>
      `${scope} [style*="font-size: ${size}px"] { font-size: ${size * factorFor(size)}px !important; line-height: 1.4 !important }`,
  );

const RULES = [
  ...scale('body', size => (size < 20 ? 2 : 1.5)),
  ...scale('body [data-testid=tight-space]', () => 1.2),
  'input, textarea { font-size: 32px !important }',
].join('\n');

/** A phone's 200% text setting from the next start, with the app's limits on it. A browser knows neither. */
export const enlargeText = (page: Page) =>
  page.addInitScript(rules => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(rules);
    document.adoptedStyleSheets.push(sheet);
  }, RULES);
