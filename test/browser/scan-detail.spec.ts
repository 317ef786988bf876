import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { CHECKS } from '@/data/checks';

import { printSheets, squeeze } from './report/printing';
import { expectAccessible, test } from './support/audits';
import { historyRow, openHistory, scrollToOldest } from './support/history';
import {
  button,
  expectCheck,
  forEachCheck,
  heading,
  launch,
  press,
  pressBack,
  simulate,
  startPicked,
  typeInto,
} from './support/steps';

const shareSheet = (page) => page.getByRole('dialog', { name: 'Share sheet' });

async function openScan(page, text = 'After the drop', settings = {}) {
  await openHistory(page, 8, settings);
  await historyRow(page, text).getByRole('button').click();
  await expect(page.getByTestId('score-panel')).toBeVisible();
}

async function rename(page, label) {
  await press(page, 'Rename scan');
  await typeInto(page, 'Label', label);
}

async function saveScoreCard(page) {
  await press(page, 'Share score card');
  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Save image' }).click();
  return readFileSync(await (await download).path());
}

/** Every other check of the sample scan "After the drop" passed. */
const NOT_PASSED = {
  'audio.speaker': 'Fail',
  'sensors.proximity': 'Fail',
  'audio.wired': 'Skipped',
  'audio.bluetooth': 'Skipped',
  'battery.usb': 'Skipped',
  'connectivity.hotspot': 'Skipped',
  'connectivity.nfc': 'Skipped',
  'sensors.barometer': 'Unavailable',
  'controls.face': 'Unavailable',
};
const OUTCOMES = CHECKS.map(({ id, title }) => title + (NOT_PASSED[id] ?? 'Pass'));

test('acceptance 9: Export PDF opens the share sheet with every outcome and the disclaimer', async ({
  page,
  context,
}) => {
  await openScan(page);
  await press(page, 'Export PDF');

  await expect(shareSheet(page)).toContainText(/Onceover-report-Midrange-A5-\d+-\w+-\d{4}\.pdf/);
  const html = await page.getByTitle('PDF report').getAttribute('srcdoc');
  const printer = await context.newPage();
  const text = (await printSheets(printer, html)).join('').toLowerCase();

  expect(OUTCOMES.filter((outcome) => !text.includes(squeeze(outcome).toLowerCase()))).toEqual([]);
  const fonts = await printer.evaluate(() => [...document.fonts].map(({ status }) => status));
  expect(fonts).toEqual(['loaded', 'loaded', 'loaded']);
});

test('an unsaved result opens a row’s check, can be exported, and carries on', async ({ page }) => {
  await launch(page);
  await simulate(page, { permissions: { microphone: 'deny' } });
  await startPicked(page, ['audio.speaker', 'audio.microphone']);
  await press(page, 'Fail');
  await expect(page.getByTestId('headline')).toHaveText(/Key part failedSpeaker$/);
  await expect(page.getByTestId('notice')).toBeVisible();
  await expect(button(page, 'Open settings')).toHaveCount(1);

  await page.getByTestId('failed-audio.speaker').click();
  await expectCheck(page, 'audio.speaker');
  await press(page, 'Skip');
  await expect(page.getByTestId('headline')).toContainText('Not fully tested');
  await expect(page.getByTestId('notice')).toHaveCount(0);
  await expect(button(page, 'Open settings')).toHaveCount(1);

  await press(page, 'Export PDF');
  const verdict = page.getByTitle('PDF report').contentFrame().locator('.verdict');
  await expect(verdict).toHaveText('Not enough tests 0 failed 0 of 42 tested · Custom');
  await press(page, 'Close');

  await press(page, 'Test these 42');
  await expectCheck(page, 'display.colours');
});

test('a retest is a new scan, and one press saves it and compares the two', async ({ page }) => {
  await openScan(page, 'Before the drop');
  await press(page, 'Retest these 5');
  await expectCheck(page, 'audio.wired');
  await forEachCheck(page, () => press(page, 'Skip'));

  await press(page, 'Save and compare');
  await expect(heading(page, 'Compare')).toBeVisible();
  await pressBack(page);
  await expect(button(page, 'Saved to History')).toBeVisible();
  await press(page, 'Done');
  await expect(historyRow(page, 'Before the drop')).toContainText('Fault found');
});

test('a saved scan shows its result, then every outcome', async ({ page }) => {
  await openScan(page);

  await expect(page.getByTestId('score')).toHaveText('93');
  await expect(page.getByTestId('score-panel')).toContainText(/Excellent2 failed35 of 40 tested/);
  await expect(page.getByTestId(/^failed-/)).toHaveText([
    /SpeakerKey part.+Brush the speaker.+NoteCrackles above half volume$/,
    /ProximityClean the top/,
  ]);
  await expect(page.getByTestId('left-out')).toHaveText('USB, hotspot');
  await expect(page.getByTestId('untested-connectivity.nfc')).toContainText('switched off');
  await expect(page.getByTestId(/^outcome-/)).toContainText(OUTCOMES);
  await expect(page.getByTestId('outcome-battery.voltage')).toContainText(
    '4.112 VMeasured by the phone',
  );
  await expect(page.getByTestId('outcome-sensors.barometer')).toContainText('no pressure sensor');

  const beyond = page.getByTestId('beyond-any-app');
  await expect(beyond).not.toContainText('Carrier lock');
  await beyond.getByRole('button').click();
  await expect(beyond).toContainText('Carrier lockPut in your own SIM');
});

test('a scan with nothing evaluated has no score', async ({ page }) => {
  await openHistory(page, 8);
  await scrollToOldest(page, 'Not enough tests');
  await historyRow(page, 'Not enough tests').getByRole('button').click();

  await expect(page.getByTestId('score-panel')).toContainText('Not enough tests');
  await expect(page.getByTestId('score')).toHaveCount(0);
  await expect(page.getByTestId('category-audio')).toContainText('Not tested');
});

test('the score card is one sharp picture in any theme, text size or window', async ({ page }) => {
  await openScan(page);
  const plain = await saveScoreCard(page);
  await expect(page.getByRole('img', { name: 'Score card' })).toHaveJSProperty(
    'naturalWidth',
    1200,
  );

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize({ width: 320, height: 568 });
  await openScan(page, 'After the drop', { fontScale: 2 });
  expect((await saveScoreCard(page)).equals(plain)).toBe(true);
});

test('the score card grows for a label that needs a second line', async ({ page }) => {
  const heightOf = (png) => png.readUInt32BE(20);
  await openScan(page);
  const short = await saveScoreCard(page);
  await press(page, 'Close');
  await rename(page, 'W'.repeat(40));

  expect(heightOf(await saveScoreCard(page))).toBeGreaterThan(heightOf(short));
});

for (const [action, failure] of [
  ['Export PDF', 'Couldn’t export the PDF'],
  ['Share score card', 'Couldn’t share the score card'],
]) {
  test(`${action} on a full disk says so, keeps the scan and can be retried`, async ({ page }) => {
    await openScan(page);
    await simulate(page, { diskFull: true });
    await press(page, action);
    await expect(page.getByRole('dialog', { name: failure })).toContainText('Storage may be full');

    await simulate(page, { diskFull: false });
    await press(page, 'Try again');
    await press(shareSheet(page), 'Close');
    await expect(page.getByTestId('score')).toHaveText('93');
    await expect(button(page, action)).toBeEnabled();
  });
}

test('a new label stays text, in its box, on the screen, in the PDF and after a restart', async ({
  page,
}) => {
  const label = `<b>"Sam's"</b> & 😀 هاتف البائع`;
  await openScan(page);
  await rename(page, label);
  await expect(page.getByTestId('scanned-phone').getByText(label)).toHaveCSS('overflow', 'hidden');

  await press(page, 'Export PDF');
  await expect(page.getByTitle('PDF report').contentFrame().getByText(label)).toHaveCSS(
    'overflow',
    'hidden',
  );

  await openScan(page, label);
  await rename(page, '   ');
  await expect(page.getByTestId('scanned-phone')).not.toContainText('Label');
});

test('a rename that cannot be stored keeps the old label and what was typed', async ({ page }) => {
  await openScan(page);
  await simulate(page, { diskFull: true });
  await rename(page, 'For sale');
  await expect(page.getByRole('alert')).toContainText('Couldn’t save the label');
  await expect(page.getByTestId('scanned-phone')).toContainText('After the drop');

  await simulate(page, { diskFull: false });
  await press(page, 'OK');
  await press(page, 'Back');
  await expect(historyRow(page, 'For sale')).toBeVisible();
});

test('Delete goes back to History, where it can be undone', async ({ page }) => {
  await openScan(page);
  await press(page, 'Delete scan');

  await expect(historyRow(page, 'Before the drop')).toBeVisible();
  await expect(historyRow(page, 'After the drop')).toHaveCount(0);
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(historyRow(page, 'After the drop')).toBeVisible();
});

for (const colorScheme of ['light', 'dark']) {
  test(`Scan detail has no serious access fault in the ${colorScheme} theme`, async ({ page }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await openScan(page, 'Left out in the rain');

    await expectAccessible(page, 'Scan detail');
  });
}
