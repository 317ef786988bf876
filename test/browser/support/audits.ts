import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';

import { findLayoutFaults } from './layout-faults';

export const SMALL_PHONE = { width: 320, height: 568 };

export async function expectTidy(page, what) {
  expect.soft(await page.evaluate(findLayoutFaults), what).toEqual([]);
}

export async function expectAccessible(page, what) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const grave = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect.soft(grave, what).toEqual([]);
}

/** Also fails on anything in the console, and on any request that leaves the preview's origin. */
export const test = base.extend({
  watchdog: [
    async ({ context, baseURL }, run) => {
      const complaints = [];
      context.on('weberror', (failure) => complaints.push(failure.error().message));
      context.on('console', (message) => {
        if (['error', 'warning'].includes(message.type())) complaints.push(message.text());
      });
      context.on('request', (request) => {
        const { origin, protocol } = new URL(request.url());
        if (origin !== baseURL && protocol !== 'data:')
          complaints.push(`Left for ${request.url()}`);
      });
      await run();
      expect(complaints).toEqual([]);
    },
    { auto: true },
  ],
});
