import { chromium } from '@playwright/test';

import { MARK } from '../constants/mark';
import { palettes } from '../constants/palettes';
import { launchOptions } from '../test/support/chromium';
import { markMarkup, rectMarkup, tickMarkup } from '../utils/mark-markup';

const { light, dark } = palettes;

/** Android tints this one, so the tick and the edge of the shadow are cut out of it. */
const stencil = `<mask id="cut">
    ${rectMarkup(MARK.shadow, 'fill="white"')}
    ${rectMarkup(MARK.phone, 'fill="white" stroke="black" stroke-width="3" paint-order="stroke"')}
    ${tickMarkup('black')}
  </mask>
  <rect width="100%" height="100%" mask="url(#cut)"/>`;

/** `share` is how much of the width the mark's box takes. Android may crop to the middle 61%. */
const PICTURES = [
  { name: 'icon', size: 1024, share: 0.8, art: markMarkup(light), ground: light.ground },
  { name: 'icon-dark', size: 1024, share: 0.8, art: markMarkup(dark), ground: dark.ground },
  { name: 'adaptive-icon', size: 1024, share: 0.54, art: markMarkup(light) },
  { name: 'adaptive-icon-monochrome', size: 1024, share: 0.54, art: stencil },
  { name: 'splash', size: 1024, share: 1, art: markMarkup(light) },
  { name: 'splash-dark', size: 1024, share: 1, art: markMarkup(dark) },
  { path: 'dev/public/favicon.ico', size: 48, share: 1, art: markMarkup(light) },
];

async function drawAll() {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  for (const { name, path = `assets/${name}.png`, size, share, art, ground } of PICTURES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${ground ?? 'none'}">
        <svg viewBox="${MARK.viewBox}" width="${size * share}">${art}</svg>
      </body>`);
    await page.screenshot({ path, type: 'png', omitBackground: !ground });
  }
  await browser.close();
}

drawAll();
