import { test as baseTest, expect } from '@playwright/test';

import { createI18n } from '@/lib/i18n';
import { startPreviewServer } from '@/test/support/previewServer';

import { App } from '../pages/App';

export { expect };

export const test = baseTest.extend<{ app: App }, { previewOrigin: string }>({
  previewOrigin: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring pattern.
    async ({}, provide) => {
      const { origin, stopServer } = await startPreviewServer();
      await provide(origin);
      stopServer();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ previewOrigin }, provide) => provide(previewOrigin),

  /** Fails any test that logs an error or requests anything but the app's own files. */
  app: async ({ page, context, locale, previewOrigin }, provide) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.stack));
    page.on('console', (message) => {
      if (message.type() === 'error') problems.push(message.text());
    });
    await context.route(
      (url) => url.origin !== previewOrigin,
      (route) => {
        problems.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );

    await provide(new App(page, createI18n(locale.slice(0, 2), locale).t));

    expect(problems).toEqual([]);
  },
});
