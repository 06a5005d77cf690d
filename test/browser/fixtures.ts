import { test as base, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';

const isLocal = (url) => /^(blob:|data:|http:\/\/localhost[:/])/.test(url);

/** Fails a test on any console error, uncaught exception or request that leaves localhost. */
export const test = base.extend<{ app: AppDriver }>({
  app: async ({ page }, provideFixture) => {
    const violations = [];
    page.on('console', (message) => {
      if (message.type() === 'error')
        violations.push(`console: ${message.text()}`);
    });
    page.on('pageerror', (error) =>
      violations.push(`exception: ${error.message}`),
    );
    await page.route(
      (url) => !isLocal(url.href),
      (route) => {
        violations.push(`request: ${route.request().url()}`);
        return route.abort();
      },
    );

    await provideFixture(new AppDriver(page));

    expect(violations).toEqual([]);
  },
});

export { expect };
