import type { Page } from '@playwright/test';

const SIZES = Array.from({ length: 50 }, (_, size) => size);

const scale = (scope: string, factor: number) =>
  SIZES.flatMap(size =>
    ['font-size', 'line-height'].map(
      property =>
        `${scope} [style*="${property}: ${size}px"] { ${property}: ${size * factor}px !important }`,
    ),
  );

/** Text at 200%, as a phone's setting gives it. A browser has no such setting for pixel sizes. */
export const enlargeText = (page: Page) =>
  page.addStyleTag({
    content: [
      ...scale('body', 2),
      // These carry a `maxFontSizeMultiplier`, which the browser does not know.
      ...scale('body [role=tab]', 1.2),
      'input, textarea { font-size: 32px !important }',
    ].join('\n'),
  });
