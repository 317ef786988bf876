import { expect } from '@playwright/test';

import { test } from './support/audits';
import { button, forEachCheck, launch, press, simulate, startPicked } from './support/steps';

test.describe.configure({ timeout: 240_000 });
test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Runs in the page. Lists what the user needs next and cannot wholly see, at each text size. */
async function findHidden(fontScales) {
  const PINNED = ':is([data-testid$=-step], [data-testid^=finding-], [data-testid=review])';
  const needed = `${PINNED} :is([dir], [role=button]), [aria-label=Pass], [aria-label=Fail], [aria-label=Skip]`;
  const query = new URLSearchParams(location.search);
  const hidden = [];

  for (const fontScale of fontScales) {
    window.simulatedPhone.set({ fontScale });
    for (let frame = 0; frame < 2; frame++) await new Promise(requestAnimationFrame);
    if (!document.querySelector(PINNED)) hidden.push('any next step');

    for (const element of document.querySelectorAll(needed)) {
      const { top, bottom, left, width } = element.getBoundingClientRect();
      const isOnTop = (y) => {
        const shown = document.elementFromPoint(left + width / 2, y);
        return element.contains(shown) || element.parentElement === shown;
      };
      const clear = top >= query.get('safeTop') && bottom <= innerHeight - query.get('safeBottom');
      if (!clear || !isOnTop(top + 2) || !isOnTop(bottom - 2)) {
        hidden.push(`“${element.textContent}” at ${100 * fontScale}%`);
      }
    }
  }
  return hidden;
}

const SCREENS = [
  ['iphone-pro', { width: 375, height: 667 }, { safeTop: 20 }, [1.3, 2, 1]],
  ['android-reset', { width: 360, height: 640 }, { safeTop: 24, safeBottom: 48 }, [1.3, 2, 1]],
];
const SPLIT_SCREEN = { width: 360, height: 374 };

for (const [phone, viewport, safeArea, fontScales] of SCREENS) {
  test(`on ${phone}, each check’s next step is in view at every text size`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await launch(page, { phone, ...safeArea });
    await simulate(page, { helpingHands: false, volume: 0 });
    await press(page, 'Full scan');

    await forEachCheck(page, async ({ id }) => {
      if (id === 'battery.charging' && phone === 'iphone-pro') {
        await expect(button(page, 'Skip')).toBeEnabled();
        await simulate(page, { charger: 'cable' });
        await button(page, 'It’s a cable').waitFor();
      }
      await expect(page.getByText('Starting…')).toHaveCount(0);
      expect.soft(await page.evaluate(findHidden, fontScales), id).toEqual([]);
      if (phone === 'android-reset') {
        await page.setViewportSize(SPLIT_SCREEN);
        expect.soft(await page.evaluate(findHidden, [1]), `${id}, split`).toEqual([]);
        await page.setViewportSize(viewport);
      }
      await press(page, 'Skip');
    });
  });
}

test('a surface fills a tall page, and one that is the task itself comes first on a cramped one', async ({
  page,
}) => {
  await launch(page);
  await startPicked(page, ['display.multitouch']);
  const card = await page.getByTestId('live-card').boundingBox();
  const step = await page.getByTestId('finding-waiting').boundingBox();
  expect(step.y - card.y - card.height).toBeLessThan(50);

  await page.setViewportSize({ width: 360, height: 568 });
  await simulate(page, { fontScale: 2 });
  await expect(page.getByTestId('touch-pad')).toBeInViewport({ ratio: 0.6 });
});
