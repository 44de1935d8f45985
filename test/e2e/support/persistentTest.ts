import { test as appTest } from './test';

/** For tests that write a lot: the default context's in-memory file storage is very slow. */
export const test = appTest.extend({
  context: async ({ playwright, launchOptions }, provide) => {
    // An empty path selects a temporary profile directory, which is deleted on close.
    const context = await playwright.chromium.launchPersistentContext('', launchOptions);
    await provide(context);
    await context.close();
  },
});
