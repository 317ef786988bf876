import { expect } from '@playwright/test';

import { test } from './support/audits';
import { compare, openHistory } from './support/history';
import { launch, openTab, saveAndLeave, scanPicked } from './support/steps';

const HIGHLIGHT = 'rgb(255, 241, 214)';

const rowsOf = (page, name) => page.getByRole('list', { name }).getByRole('listitem');
const rowOf = (page, list, title) =>
  rowsOf(page, list).and(page.getByLabel(new RegExp(`^${title}:`)));
const totals = (page) => page.getByTestId('compare-totals');
const arrowIn = (part) => part.getByRole('img');

test('acceptance 8: a speaker that passed and then failed is highlighted, and Audio points down', async ({
  page,
}) => {
  await launch(page);
  for (const [label, speaker] of [
    ['First', 'Pass'],
    ['Second', 'Fail'],
  ]) {
    await scanPicked(page, {
      'display.brightness': 'Fail',
      'audio.speaker': speaker,
      'battery.charge': 'Pass',
    });
    await saveAndLeave(page, label);
  }
  await openTab(page, 'History');
  await compare(page, 'Second', 'First');

  const checks = rowsOf(page, 'Checks');
  await expect(checks).toHaveText([
    /^SpeakerPassFail/,
    /^BrightnessFailFail/,
    /^Battery chargePassPass/,
  ]);
  await expect(checks.nth(0)).toHaveCSS('background-color', HIGHLIGHT);
  await expect(checks.nth(1)).not.toHaveCSS('background-color', HIGHLIGHT);

  await expect(arrowIn(totals(page))).toHaveAccessibleName('down 42');
  await expect(arrowIn(rowOf(page, 'Categories', 'Audio'))).toHaveAccessibleName('down 100');
  await expect(arrowIn(rowOf(page, 'Categories', 'Battery'))).toHaveAccessibleName('no change');

  const leftOf = async (label) => (await totals(page).getByText(label).boundingBox()).x;
  expect(await leftOf('First')).toBeLessThan(await leftOf('Second'));
});

test('shows a dash for a check tested once, and measured values side by side', async ({ page }) => {
  await openHistory(page, 2);
  await compare(page, 'Before the drop', 'After the drop');

  await expect(totals(page)).toContainText('35 checks in common');
  await expect(rowOf(page, 'Checks', 'NFC')).toHaveText('NFCPass—');
  await expect(rowOf(page, 'Checks', 'Battery temperature')).toContainText('30.6 °C31.2 °C');
});

test('a short retest does not read as a collapse', async ({ page }) => {
  await openHistory(page, 4);
  await compare(page, 'Earpiece again', 'Partial');

  await expect(totals(page)).toContainText(/1 check in common.*It didn’t change.*like for like/);
  await expect(arrowIn(totals(page))).toHaveAccessibleName(/because different checks were tested/);
  await expect(rowOf(page, 'Categories', 'Camera')).toHaveText('Camera100Not tested');
  await expect(rowsOf(page, 'Checks').first()).toContainText('EarpieceFailFail');
});
