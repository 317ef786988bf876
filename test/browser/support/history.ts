import { expect } from '@playwright/test';

import { launch, openTab, press } from './steps';

export const historyRows = (page) => page.getByTestId('history-row');
export const historyRow = (page, label) => historyRows(page).filter({ hasText: label });

export async function openHistory(page, size, settings = {}) {
  await launch(page, { history: size, ...settings });
  await openTab(page, 'History');
  await expect(historyRows(page).first()).toBeVisible();
}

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
