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

  await expect(totals(page)).toContainText('1 part got worseSpeaker: passed before, fails now');
  await expect(rowsOf(page, 'What changed')).toHaveText([/^SpeakerPassFail/]);
  await expect(rowsOf(page, 'What changed')).toBeInViewport();
  await expect(rowsOf(page, 'What changed')).toHaveCSS('background-color', HIGHLIGHT);
  await expect(rowsOf(page, 'Still a problem')).toHaveText([/^BrightnessFailFail/]);
  await expect(rowsOf(page, 'Still a problem')).not.toHaveCSS('background-color', HIGHLIGHT);
  await expect(rowsOf(page, 'Every check')).toHaveCount(3);

  await expect(arrowIn(totals(page))).toHaveAccessibleName('down 42');
  await expect(arrowIn(rowOf(page, 'By category', 'Audio'))).toHaveAccessibleName('down 100');
  await expect(arrowIn(rowOf(page, 'By category', 'Battery'))).toHaveAccessibleName('no change');

  const leftOf = async (label) => (await totals(page).getByText(label).boundingBox()).x;
  expect(await leftOf('First')).toBeLessThan(await leftOf('Second'));
});

test('shows dashes, measured values side by side, and no figure for unlike scans', async ({
  page,
}) => {
  await openHistory(page, 2);
  await compare(page, 'Before the drop', 'After the drop');

  await expect(totals(page)).toContainText('Arrows follow the 35 checks in both scans.');
  await expect(arrowIn(totals(page))).toHaveAccessibleName('worse in what both scans cover');
  await expect(arrowIn(totals(page))).not.toHaveText(/\d/);
  await expect(rowOf(page, 'Every check', 'NFC')).toHaveText('NFCPass—');
  await expect(rowOf(page, 'Every check', 'Battery temperature')).toContainText('30.6 °C31.2 °C');
});
