import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { CHECKS } from '@/data/checks';
import { renderDocument } from '@/lib/report/pdf/document';
import { PAGE } from '@/lib/report/pdf/layout';
import { buildReport } from '@/lib/report/report';
import { everyCheck, troubledScan } from '@/test/fakes/report-scans';
import { savedScan } from '@/test/fakes/scans';
import { flattenText } from '@/utils/user-text';

import { printSheets, squeeze } from './report/printing';

const ARCHIVO = Object.fromEntries(
  ['500Medium', '700Bold', '900Black'].map((name) => [
    parseInt(name),
    readFileSync(`node_modules/@expo-google-fonts/archivo/${name}/Archivo_${name}.ttf`, 'base64'),
  ]),
);

const print = (page, scan, fonts = ARCHIVO) =>
  printSheets(page, renderDocument(buildReport(scan), fonts));
const filledTo = (length, text) => [...text.repeat(length)].slice(0, length).join('');
const countIn = (text, part) => text.split(part).length - 1;

/** The text of any page that outgrew its room, and of any line that runs out of its column. */
const overflowOf = (page) =>
  page.evaluate(
    (room) =>
      [...document.querySelectorAll('.content, .content p, h1')]
        .filter((box) => box.offsetHeight > room || box.scrollWidth > box.clientWidth + 1)
        .map((box) => box.textContent),
    PAGE.body,
  );

test('the PDF gives the phone, the grade and all that qualifies it', async ({ page }) => {
  const sheets = await print(page, troubledScan());

  for (const words of [
    'TEST PHONE · 128 GB Android 15 ·',
    'Jan 2027',
    'LABEL Seller’s phone',
    'KEY PART FAILED Volume down, and 5 more problems 90 EXCELLENT 3 failed 36 of 41 tested',
    'FAILED Volume down KEY PART',
    'SIGNS OF A FAULT Accelerometer Its reading never changed.',
    'Audio 4 of 6 tested 75',
  ]) {
    expect(sheets[0]).toContain(squeeze(words));
  }
  for (const words of [
    'Compass No compass answers. Not in the score.',
    'NOT TESTED Wired headphones, wireless charging',
    'Microphone KEY PART Permission denied.',
    'Gyroscope Skipped Timed out Gave no reading.',
    'Volume up: passed, measured by the phone Volume down: failed',
    'Earpiece FAIL Observed by the user NOTE Crackles above half volume',
    'Battery voltage Pass Measured by the phone Voltage: 4.012 V',
    'Microphone Skipped Permission denied',
    'Barometer Unavailable This phone has no pressure sensor.',
    'WHAT NO APP CAN CHECK Battery wear',
  ]) {
    expect(sheets.join('')).toContain(squeeze(words));
  }
});

test('the PDF of a scan with nothing evaluated has no score', async ({ page }) => {
  const text = (await print(page, savedScan({}))).join('');

  expect(text).toContain(squeeze('NOT ENOUGH TESTS 0 failed 0 of 42 tested · Partial'));
  expect(countIn(text, 'Nottested')).toBe(7);
  expect(countIn(text, 'Notrun')).toBe(CHECKS.length);
});

test('markup in a label, note or model stays text, and loads nothing', async ({ page }) => {
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));
  const markup = `</p><img src=x><!-- "'&amp; $& \${a}`;
  const scan = savedScan(
    { 'audio.speaker': { outcome: 'pass', note: markup } },
    { label: markup, deviceModel: markup, osVersion: markup },
  );
  const text = (await print(page, scan)).join('');

  expect(countIn(text.toLowerCase(), squeeze(markup))).toBe(4);
  await expect(page.locator('img')).toHaveCount(0);
  expect(requests).toEqual([]);
});

const NOTES = {
  prose: 'The sound crackles when the volume is above half. ',
  'wide letters': 'W',
  'half-line words': `${'W'.repeat(29)} `,
  'line breaks and stacked accents': `a\n\nZ${'\u0301'.repeat(30)}`,
  emoji: '😀',
  Chinese: '屏幕有裂痕',
  Arabic: 'الشاشة مكسورة ',
  'the widest character': '﷽',
};
// Reading other scripts back from a PDF depends on the fonts that the computer has.
const isLatin = (text) => /^[\s!-~]+$/.test(text);

for (const [kind, sample] of Object.entries(NOTES)) {
  // Archivo has no other script, so those are in a system font either way.
  const typefaces = { Archivo: ARCHIVO, ...(isLatin(sample) && { 'a system font': {} }) };
  for (const [typeface, fonts] of Object.entries(typefaces)) {
    test(`200 characters of ${kind} on every check fit their pages in ${typeface}`, async ({
      page,
    }) => {
      const note = filledTo(200, sample);
      const outcomes = everyCheck((_, index) => ({ outcome: index % 2 ? 'pass' : 'fail', note }));
      const sheets = await print(page, savedScan(outcomes, { label: filledTo(40, sample) }), fonts);

      expect(await overflowOf(page)).toEqual([]);
      for (const { id, title } of CHECKS) {
        const outcome = outcomes[id].outcome === 'pass' ? 'Pass' : 'FAIL';
        const row = squeeze(`${title} ${outcome} NOTE ${isLatin(note) ? note : ''}`);
        expect(
          sheets.filter((sheet) => sheet.includes(row)),
          title,
        ).toHaveLength(1);
      }
      // A failed check's note is also under "Failed".
      const notes = await page.locator('.row .quote p').allTextContents();
      expect(notes).toEqual(Array(Math.ceil(CHECKS.length * 1.5)).fill(flattenText(note)));
    });
  }
}
