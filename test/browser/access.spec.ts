import { expect } from '@playwright/test';

import { CHECKS } from '@/data/checks';

import { expectAccessible, expectTidy, SMALL_PHONE, test } from './support/audits';
import { findLayoutFaults } from './support/layout-faults';
import { launch, press, simulate, startPicked } from './support/steps';
import { tourChecks, tourScreens } from './support/tour';

test.describe.configure({ timeout: 420_000 });
test.use({ contextOptions: { reducedMotion: 'reduce' } });

const audit = (page) => async (name) => {
  await expectTidy(page, name);
  await expectAccessible(page, name);
};

test.describe('in the light theme', () => {
  test('every check is tidy and accessible', ({ page }) => tourChecks(page, {}, audit(page)));
  test('every screen is tidy and accessible', ({ page }) => tourScreens(page, {}, audit(page)));
});

test.describe('in the dark theme, on a small phone with the largest text', () => {
  test.use({ colorScheme: 'dark', viewport: SMALL_PHONE });

  test('acceptance 11: every check is dark, and its instructions wrap unclipped', async ({
    page,
  }) => {
    const seen = [];
    await tourChecks(page, { fontScale: 2 }, async (name) => {
      seen.push(name);
      await expect(page.getByTestId('instructions')).toHaveCSS('font-size', '36px');
      await expect(page.getByTestId('instructions')).toHaveCSS('color', 'rgb(244, 246, 250)');
      await audit(page)(name);
    });
    expect(seen).toEqual(expect.arrayContaining(CHECKS.map(({ id }) => id)));
  });

  test('every screen is tidy and accessible', ({ page }) =>
    tourScreens(page, { fontScale: 2 }, audit(page)));

  test('the layout audit does notice clipping', async ({ page }) => {
    await launch(page, { fontScale: 2 });
    await press(page, 'Full scan');
    await expect(page.getByTestId('instructions')).toBeVisible();
    for (const [css, fault] of [
      ['max-height: 100px; overflow: hidden', 'is cut off'],
      ['white-space: nowrap', 'is cut off'],
      ['max-width: 90px', 'breaks in mid-word'],
      ['margin-top: -40px', 'overlaps'],
    ]) {
      const style = await page.addStyleTag({
        content: `main [data-testid=instructions] { ${css} }`,
      });
      expect(String(await page.evaluate(findLayoutFaults))).toContain(fault);
      await style.evaluate((tag) => tag.remove());
    }
  });
});

test('under “reduce motion” a waiting surface stands still', async ({ page }) => {
  await launch(page);
  await simulate(page, { helpingHands: false });
  await startPicked(page, ['battery.usb']);
  await page.getByRole('button', { name: 'Skip' }).click({ trial: true });

  const changes = await page.evaluate(async () => {
    let count = 0;
    new MutationObserver(() => count++).observe(document.body, { attributes: true, subtree: true });
    for (let frame = 0; frame < 20; frame++) await new Promise(requestAnimationFrame);
    return count;
  });
  expect(changes).toBe(0);
});
