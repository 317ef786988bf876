import { expect } from '@playwright/test';

import { test } from './support/audits';
import { launch, openTab, saveAndLeave, scanPicked } from './support/steps';

const shown = (page, text) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

test.beforeEach(({ page }) => launch(page));

test('acceptance 3: weights 1, 2 and 2 passed, failed and skipped score 33', async ({ page }) => {
  await scanPicked(page, {
    'battery.voltage': 'Pass',
    'battery.usb': 'Fail',
    'battery.storage': 'Skip',
  });
  await expect(page.getByTestId('score')).toHaveText('33');
  await shown(page, 'Needs repair');
  await shown(page, '1 failed');
  await shown(page, '2 of 42 tested');
  await shown(page, 'Custom');
  await shown(page, 'Try another cable');
});

test('acceptance 4: two skips leave four passes at 100', async ({ page }) => {
  await scanPicked(page, {
    'battery.charge': 'Pass',
    'battery.temperature': 'Pass',
    'battery.storage': 'Pass',
    'battery.memory': 'Pass',
    'connectivity.wifi': 'Skip',
    'connectivity.mobile': 'Skip',
  });
  await expect(page.getByTestId('score')).toHaveText('100');
  await shown(page, 'Excellent');
  await shown(page, '4 of 42 tested');
});

test('acceptance 6: a scan of skips has no score', async ({ page }) => {
  await scanPicked(page, { 'display.colours': 'Skip', 'battery.charge': 'Skip' });
  await shown(page, 'Not enough tests');
  await expect(page.getByTestId('score')).toHaveCount(0);

  await saveAndLeave(page);
  await openTab(page, 'History');
  await expect(page.getByTestId('history-row')).toContainText('Not enough tests');
});
