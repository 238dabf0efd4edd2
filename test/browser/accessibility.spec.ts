import { AxeBuilder } from '@axe-core/playwright';
import { button } from './support/browse.ts';
import { expect, test } from './support/index.ts';
import { tour, TOUR_POSITION } from './tour/tour.ts';

const CONTROLS =
  '[role=button], [role=radio], [role=checkbox], [role=tab], [role=link], input';
const FADE_MS = 400;

async function scan(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}

/** A notice that is fading in or out has low contrast for that moment. */
async function seriousFaults(page) {
  const faults = await scan(page);
  if (faults.length === 0) {
    return faults;
  }
  await page.waitForTimeout(FADE_MS);
  return (await scan(page)).filter(fault => faults.includes(fault));
}

/** Visibility and size are read in one step, since a notice may leave at any moment. */
const smallTargets = page =>
  page.locator(CONTROLS).evaluateAll(controls =>
    controls
      .filter(control => control.checkVisibility({ visibilityProperty: true }))
      .filter(
        control => Math.min(control.offsetWidth, control.offsetHeight) < 44,
      )
      .map(control => control.ariaLabel ?? control.textContent),
  );

for (const [language, colorScheme, width] of [
  ['en', 'light', 320],
  ['ja', 'dark', 430],
] as const) {
  test(`every screen passes axe and has 44-point targets: ${language}, ${colorScheme}, ${width} wide`, async ({
    openPhone,
    backend,
  }) => {
    test.slow();
    const viewport = { width, height: 800 };
    const phone = await openPhone({
      position: TOUR_POSITION,
      language,
      colorScheme,
      viewport,
    });
    for await (const screen of tour(phone, backend, language)) {
      expect.soft(await seriousFaults(phone.page), screen).toEqual([]);
      expect.soft(await smallTargets(phone.page), screen).toEqual([]);
    }
  });
}

test('a keyboard enters the sheet, changes the budget, and leaves it', async ({
  openPhone,
}) => {
  const { page } = await openPhone();
  const sheet = page.getByRole('dialog', { name: 'Filters' });
  await button(page, 'Filters').press('Enter');
  await expect(sheet.locator(':focus')).toBeAttached();
  await button(page, '¥800').press('Enter');
  await expect(sheet.getByRole('slider')).toHaveAttribute(
    'aria-valuetext',
    'Up to 800 yen',
  );

  await page.keyboard.press('Escape');
  await expect(sheet).toBeHidden();
  await expect(button(page, 'Filters')).toBeFocused();
});
