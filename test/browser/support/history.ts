import { expect } from '@playwright/test';

import { launch, openTab, press } from './steps';

export const historyRows = (page) => page.getByTestId('history-row');
export const historyRow = (page, label) => historyRows(page).filter({ hasText: label });

export async function openHistory(page, size, settings = {}) {
  await launch(page, { history: size, ...settings });
  await openTab(page, 'History');
  await expect(historyRows(page).first()).toBeVisible();
}

export const runSql = (page, sql) =>
  page.evaluate((source) => window.previewDatabase.execAsync(source), sql);

/** As a kill and a new launch would. */
export async function reopenOn(page, tab) {
  await page.reload();
  await openTab(page, tab);
}

export async function selectScans(page, ...labels) {
  for (const label of labels) await historyRow(page, label).getByRole('checkbox').check();
}

export async function compare(page, ...labels) {
  await selectScans(page, ...labels);
  await press(page, 'Compare');
  await expect(page.getByTestId('compare-totals')).toBeVisible();
}

/** Rows below the fold mount only on a scroll or when the browser is idle, which it may never be. */
export async function scrollToOldest(page, text) {
  await expect(async () => {
    await page.getByTestId('history-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(historyRows(page).last()).toContainText(text, { timeout: 100 });
  }).toPass({ intervals: [50] });
}

/** From here on time moves only when the test says, so a slow machine cannot miss the undo window. */
export const stopClock = async (page) =>
  page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
