import { expect } from '@playwright/test';

import { DISCLAIMER } from '@/constants/wording';

import { test } from './support/audits';
import { historyRows, openHistory, reopenOn, stopClock } from './support/history';
import { button, heading, launch, openTab, press, pressBack, simulate } from './support/steps';

const INK = { light: 'rgb(10, 13, 20)', dark: 'rgb(244, 246, 250)' };

const option = (page, name) => page.getByRole('radio', { name });
const expectTheme = (page, theme) =>
  expect(heading(page, 'Settings')).toHaveCSS('color', INK[theme]);

async function deleteAll(page) {
  await press(page, 'Delete all history');
  await press(page, 'Delete all');
}

const expectDeleted = (page) =>
  expect(page.getByRole('status').filter({ hasText: 'History deleted' }).first()).toBeVisible();

test('About is there, System follows the phone, and Light overrules it', async ({ page }) => {
  await launch(page);
  await openTab(page, 'Settings');
  for (const words of [
    DISCLAIMER,
    'No internet, accounts, ads or tracking',
    /version \d+\.\d+\.\d+/,
  ]) {
    await expect(page.getByText(words)).toBeVisible();
  }

  await expect(option(page, 'System')).toBeChecked();
  await expectTheme(page, 'light');

  await page.emulateMedia({ colorScheme: 'dark' });
  await expectTheme(page, 'dark');
  await option(page, 'Light').check();
  await expectTheme(page, 'light');
});

test('Dark outlasts Delete all history and a relaunch, with no light frame first', async ({
  page,
}) => {
  await launch(page);
  await openTab(page, 'Settings');
  await option(page, 'Dark').check();
  await deleteAll(page);
  await expectDeleted(page);

  await page.addInitScript(() => {
    window.inks = new Set();
    new MutationObserver(() => {
      const title = [...document.querySelectorAll('h1')].find((h) => h.textContent === 'Onceover');
      if (title) window.inks.add(getComputedStyle(title).color);
    }).observe(document, { subtree: true, childList: true, attributes: true });
  });
  await reopenOn(page, 'Settings');
  await expect(option(page, 'Dark')).toBeChecked();
  expect(await page.evaluate(() => [...window.inks])).toEqual([INK.dark]);
});

test('Delete all history asks first, even after a double tap, and then is for good', async ({
  page,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await page.clock.install();
  await openHistory(page, 3);
  await openTab(page, 'Settings');
  await press(page, 'Delete all history');
  const { x, y, width, height } = await button(page, 'Delete all').boundingBox();
  await press(page, 'Cancel');

  // The second tap is aimed at the confirmation, wherever the layout puts it.
  await button(page, 'Delete all history').click({ trial: true });
  await stopClock(page);
  await press(page, 'Delete all history');
  await page.clock.runFor(200);
  await expect(button(page, 'Delete all')).toBeVisible();
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.resume();
  await expect(page.getByRole('dialog')).toBeVisible();
  await pressBack(page);
  await openTab(page, 'History');
  await expect(historyRows(page)).toHaveCount(3);

  await openTab(page, 'Settings');
  await deleteAll(page);
  await expectDeleted(page);
  await openTab(page, 'Home');
  await expect(page.getByText('No scans yet')).toBeVisible();
  await reopenOn(page, 'History');
  await expect(page.getByText('Run your first scan')).toBeVisible();
});

test('on a full disk Delete all still works, and the appearance can be saved later', async ({
  page,
}) => {
  await openHistory(page, 3);
  await openTab(page, 'Settings');
  await simulate(page, { diskFull: true });
  await option(page, 'Dark').check();
  await deleteAll(page);
  await expectDeleted(page);
  await expectTheme(page, 'dark');
  await expect(page.getByRole('alert')).toHaveText([/Couldn’t save your choice/]);

  await simulate(page, { diskFull: false });
  await press(page, 'Try again');
  await expect(page.getByText('Couldn’t save your choice')).toHaveCount(0);
});
