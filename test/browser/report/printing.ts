import { expect } from '@playwright/test';

import { DISCLAIMER } from '@/constants/wording';

/** A PDF keeps no spaces at line ends, so text is compared without any. */
export const squeeze = (text) => text.replace(/\s/g, '');

/** unpdf runs in the browser, because under Node it needs version 22. */
async function readSheets(context, pdf) {
  const reader = await context.newPage();
  const importMap = JSON.stringify({
    imports: { unpdf: './index.mjs', 'unpdf/pdfjs': './pdfjs.mjs' },
  });
  const files = {
    'reader.html': {
      contentType: 'text/html',
      body: `<script type="importmap">${importMap}</script>`,
    },
    'index.mjs': { path: require.resolve('unpdf') },
    'pdfjs.mjs': { path: require.resolve('unpdf/pdfjs') },
    'report.pdf': { body: pdf },
  };
  for (const [name, response] of Object.entries(files)) {
    await reader.route(`/${name}`, (route) => route.fulfill(response));
  }
  await reader.goto('/reader.html');
  const { text } = await reader.evaluate(async () => {
    const { extractText } = await import('unpdf');
    const response = await fetch('report.pdf');
    return extractText(new Uint8Array(await response.arrayBuffer()));
  });
  await reader.close();
  return text;
}

/** Prints `html`, checks each sheet's foot, and gives each sheet's squeezed text. */
export async function printSheets(page, html) {
  await page.setContent(html);
  await page.evaluate(() => document.fonts.ready);
  const pdf = await page.pdf({ preferCSSPageSize: true });
  const sheets = (await readSheets(page.context(), pdf)).map(squeeze);

  sheets.forEach((sheet, index) => {
    expect(sheet).toContain(squeeze(`${DISCLAIMER} Page ${index + 1} of ${sheets.length}`));
  });
  return sheets;
}
