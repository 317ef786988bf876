import { expect } from '@playwright/test';

import { test } from './support/audits';
import { button, launch, press, startPicked } from './support/steps';

const panelOf = (page) => page.getByRole('complementary', { name: 'Simulated phone' });

test('at phone width the app fills the window', async ({ page }) => {
  await launch(page);
  await expect(panelOf(page)).toHaveCount(0);
  expect(await page.getByRole('main').boundingBox()).toEqual({
    x: 0,
    y: 0,
    ...page.viewportSize(),
  });
});

test('a second tab says why it waits, and starts when the first closes', async ({
  page,
  context,
}) => {
  await launch(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('open in another tab')).toBeVisible();
  await page.close();
  await expect(button(second, 'Full scan')).toBeVisible();
});

test.describe('on a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('the panel works the phone', async ({ page }) => {
    await launch(page);
    const panel = panelOf(page);
    await press(panel, 'NFC');
    await startPicked(page, ['connectivity.nfc']);
    await expect(page.getByTestId('setup-step')).toContainText('NFC is switched off');
    await press(panel, 'NFC');
    await expect(page.getByTestId('finding-pass')).toBeVisible();

    await panel.getByLabel('Text size').selectOption('200%');
    await expect(page.getByTestId('instructions')).toHaveCSS('font-size', '36px');
    await press(panel, 'Back');
    await press(page, 'Discard');

    await panel.getByRole('combobox', { name: 'Phone', exact: true }).selectOption('iphone-se');
    await expect(page.getByText('iPhone SE (3rd generation)')).toBeVisible();
  });
});
