import { expect } from '@playwright/test';

import { test } from './support/audits';
import { button, expectCheck, launch, press, simulate, startPicked } from './support/steps';

test.use({ viewport: { width: 375, height: 667 } });

/** Presses a button, then whatever is on screen just after, wherever a second tap might land. */
async function doubleTap(page, name, ...landings) {
  await button(page, name).click({ trial: true });
  const landed = await button(page, name).evaluate(async (first, labels) => {
    first.click();
    await new Promise((resolve) => setTimeout(resolve, 150));
    return labels.filter((label) => {
      const second = document.querySelector(`[aria-label="${label}"]`);
      second?.click();
      return second;
    });
  }, landings);
  expect(landed).toEqual(landings);
}

test('the second half of a double tap reaches nothing that the first brought up', async ({
  page,
}) => {
  await launch(page, { fontScale: 2 });
  await press(page, 'Full scan');
  await doubleTap(page, 'Skip', 'Skip', 'Fail', 'Show the grid');
  await expectCheck(page, 'display.edges');

  await doubleTap(page, 'Show the grid', 'Leave grid');
  await doubleTap(page, 'Leave grid', 'Fail');
  await doubleTap(page, 'Stop scan', 'Discard');
  await doubleTap(page, 'Keep going', 'Fail', 'Skip');
  await expectCheck(page, 'display.edges');

  await press(page, 'Stop scan');
  await doubleTap(page, 'Discard', 'Full scan');
  await expect(button(page, 'Full scan')).toBeEnabled();
});

test('a Fail that comes just after a timeout does not fail the next check', async ({ page }) => {
  await launch(page);
  await simulate(page, { faults: { barometer: 'silent' } });
  await startPicked(page, ['sensors.barometer', 'controls.thermal']);
  await button(page, 'Fail').evaluate(async (fail) => {
    while (!document.querySelector('[data-testid=notice]'))
      await new Promise(requestAnimationFrame);
    await new Promise((resolve) => setTimeout(resolve, 700));
    fail.click();
  });

  await expect(button(page, 'Fail')).toBeEnabled();
  await expectCheck(page, 'controls.thermal');
});
