import { compare } from '../test/browser/support/history';
import {
  carryOut,
  forEachCheck,
  launch,
  openTab,
  press,
  saveAndLeave,
} from '../test/browser/support/steps';
import { withPreview } from '../test/support/preview-browser';

const ANSWERS = {
  'audio.speaker': 'Fail',
  'audio.wired': 'Skip',
  'audio.bluetooth': 'Skip',
  'connectivity.hotspot': 'Skip',
};

void withPreview(async (newPage) => {
  const page = await newPage({ deviceScaleFactor: 2 });
  const pictures = [];
  async function shoot() {
    await page.waitForTimeout(3000);
    pictures.push((await page.screenshot()).toString('base64'));
  }

  await launch(page, { phone: 'android-midrange', history: 2 });
  await shoot();
  await openTab(page, 'Tests');
  await page.getByRole('button', { name: /^Sensors/ }).click();
  for (const id of ['accelerometer', 'gyroscope'])
    await page.getByTestId(`check-sensors.${id}`).check();
  await shoot();

  await openTab(page, 'Home');
  await press(page, 'Full scan');
  await forEachCheck(page, async ({ id }) => {
    await carryOut(page, id);
    if (id === 'sensors.gyroscope') await shoot();
    await press(page, ANSWERS[id] ?? 'Pass');
  });
  await shoot();

  await saveAndLeave(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await openTab(page, 'History');
  await compare(page, 'Before the drop', 'After the drop');
  await shoot();

  const strip = await newPage({ viewport: { width: 1720, height: 733 } });
  await strip.setContent(`
    <body style="margin: 0; padding: 20px; display: flex; gap: 20px; background: #C9CFDB">
      ${pictures.map((png) => `<img width="320" style="border-radius: 18px" src="data:image/png;base64,${png}">`).join('')}
    </body>`);
  await strip.screenshot({ path: 'docs/screens.png' });
});
