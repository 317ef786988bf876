import { expect } from '@playwright/test';

import { CATEGORIES } from '@/data/categories';
import { checkById, CHECKS } from '@/data/checks';
import { makeTrial } from '@/lib/trials';

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const heading = (page, name) => page.getByRole('heading', { name, exact: true });

/** Watches each frame for the button to come on, where Playwright would look only twice a second. */
export async function press(page, name) {
  await button(page, name).evaluate(async (target) => {
    const giveUpAt = Date.now() + 15_000;
    while (target.disabled && target.isConnected && Date.now() < giveUpAt)
      await new Promise(requestAnimationFrame);
  });
  await button(page, name).click();
}

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const simulate = (page, change) =>
  page.evaluate((to) => window.simulatedPhone.set(to), change);
export const pressBack = (page) => page.evaluate(() => window.simulatedPhone.pressBack());
export const simulated = (page, field) =>
  page.evaluate((name) => window.simulatedPhone.world.getState()[name], field);

export async function launch(page, settings = {}) {
  await page.goto(`/?${new URLSearchParams({ phone: 'android-complete', ...settings })}`);
  await expect(button(page, 'Full scan')).toBeVisible();
}

export const expectCheck = (page, checkId) =>
  expect(page.getByTestId('check-title')).toHaveText(checkById(checkId).title);

export async function startPicked(page, checkIds) {
  await openTab(page, 'Tests');
  for (const checkId of checkIds) {
    const { title } = CATEGORIES[checkById(checkId).category];
    const category = page.getByRole('button', { name: new RegExp(`^${title}`) });
    if ((await category.getAttribute('aria-expanded')) !== 'true') await category.click();
    await page.getByTestId(`check-${checkId}`).check();
  }
  await press(page, `Run selected (${checkIds.length})`);
}

/** The corners of a lap of the grid, clockwise from the top left and back to it. */
export async function borderOf(page) {
  const { x, y, width, height } = await page.getByTestId('edge-grid').boundingBox();
  const [left, right, top, bottom] = [x + 14, x + width - 14, y + 14, y + height - 14];
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
    [left, top],
  ];
}

export async function drag(page, [start, ...rest]) {
  await page.mouse.move(...start);
  await page.mouse.down();
  for (const point of rest) await page.mouse.move(...point, { steps: 4 });
  await page.mouse.up();
}

export const traceBorder = async (page, sides = 4) =>
  drag(page, (await borderOf(page)).slice(0, sides + 1));

/** Looks every frame. A click's own retries come further and further apart, and double each wait. */
const untilShown = (page, selector) =>
  page.waitForFunction((wanted) => document.querySelector(wanted) !== null, selector);

async function pressAtOnce(page, name) {
  await untilShown(page, `[aria-label="${name}"]:not([aria-disabled])`);
  await press(page, name);
}

const untilTried = (page, part) =>
  page.waitForFunction(
    (id) => document.querySelector(`[data-testid=part-${id}]`)?.textContent.includes('Tried'),
    part,
  );

/** Does what the check's instructions ask of a finger. The simulated phone does the rest. */
export async function carryOut(page, checkId) {
  const { idle, startLabel } = makeTrial(checkById(checkId).trial);
  const onIphone = page.url().includes('iphone');
  if (startLabel) await pressAtOnce(page, startLabel);

  if (idle.surface === 'fills') {
    for (const { name } of idle.fills) await pressAtOnce(page, `${name} screen. Next`);
  }
  if (idle.surface === 'edges') {
    await traceBorder(page);
    await untilShown(page, '[data-testid=touch-map]');
  }
  if (idle.surface === 'touchPad')
    await page.getByTestId('touch-pad').click({ position: { x: 60, y: 60 } });
  if (checkId === 'battery.charging' && onIphone) await press(page, 'It’s a cable');
  if (checkId === 'camera.flash') await pressAtOnce(page, 'Fire the flash');
  if (checkId === 'camera.lenses') {
    if (!onIphone) await pressAtOnce(page, 'Try ultra-wide');
    await untilTried(page, 'ultraWide');
    if (await button(page, 'Try telephoto').isVisible()) {
      await pressAtOnce(page, 'Try telephoto');
      await untilTried(page, 'telephoto');
    }
  }
  if (checkId === 'battery.charging' && !onIphone) {
    await untilTried(page, 'pad');
  }
  if (checkId === 'controls.buttons') await untilTried(page, 'power');
}

/** `answers` maps check ids, in the catalogue's order, to "Pass", "Fail" or "Skip". Ends on Result. */
export async function scanPicked(page, answers) {
  await startPicked(page, Object.keys(answers));
  for (const [checkId, answer] of Object.entries(answers)) {
    await expectCheck(page, checkId);
    if (answer === 'Pass') await carryOut(page, checkId);
    await press(page, answer);
  }
  await expect(heading(page, 'Result')).toBeVisible();
}

export async function typeInto(page, name, text) {
  await page.getByRole('textbox', { name }).fill(text);
  await press(page, 'OK');
}

export async function saveAndLeave(page, label?) {
  if (label) {
    await press(page, 'Label: none');
    await typeInto(page, 'Label', label);
  }
  await press(page, 'Save');
  await expect(button(page, 'Saved to History')).toBeVisible();
  await press(page, 'Done');
}

/** Calls `answer(check)` on each check that the runner shows, until it shows Result. */
export async function forEachCheck(page, answer) {
  const title = page.getByTestId('check-title').or(heading(page, 'Result'));
  for (
    let shown = await title.textContent();
    shown !== 'Result';
    shown = await title.textContent()
  ) {
    await answer(CHECKS.find((check) => check.title === shown));
    await expect(title).not.toHaveText(shown);
  }
}
