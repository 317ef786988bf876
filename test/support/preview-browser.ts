import { once } from 'node:events';
import { createServer } from 'node:http';

import { chromium } from '@playwright/test';
import serve from 'serve-handler';

import { launchOptions } from './chromium';

/** Serves the exported preview to a browser, for scripts. Each `newPage` is a fresh install. */
export async function withPreview(work) {
  const server = createServer((request, response) =>
    serve(request, response, { public: 'dev/dist' }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const browser = await chromium.launch(launchOptions);
  const baseURL = `http://127.0.0.1:${server.address().port}`;

  try {
    await work((options?) =>
      browser.newPage({ baseURL, viewport: { width: 390, height: 844 }, ...options }),
    );
  } finally {
    await browser.close();
    server.close();
  }
}
