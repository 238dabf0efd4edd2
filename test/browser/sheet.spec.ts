import { button, openTab } from './support/browse.ts';
import { expect, test } from './support/index.ts';

/** Runs in the page. Frames and measurements then arrive late and in any order, as on a busy phone. */
function stutter() {
  const wait = window.setTimeout;
  const whenever = () => (Math.random() < 0.5 ? 0 : Math.random() * 150);
  window.setTimeout = (task, ms, ...rest) =>
    wait(task, ms || whenever(), ...rest);

  const onFrame = window.requestAnimationFrame;
  let lateFrame;
  window.requestAnimationFrame = draw => {
    lateFrame ??= new Promise(resolve => wait(resolve, whenever())).then(
      () => (lateFrame = undefined),
    );
    lateFrame.then(() => onFrame(draw));
    return 0;
  };
}

test('the filters sheet opens whichever of its parts is measured first', async ({
  openPhone,
}) => {
  const phone = await openPhone({ start: false });
  const { page } = phone;
  await page.addInitScript(stutter);
  await phone.restart();
  await openTab(page, 'List');

  const title = page.getByRole('heading', { name: 'Filters' });
  for (let opening = 0; opening < 20; opening++) {
    await button(page, 'Filters').tap();
    await expect(title).toBeInViewport();
    await page.keyboard.press('Escape');
    await expect(title).toBeHidden();
  }
});
