import type { Page } from '@playwright/test';

/** Simulates a slow write: buffers requests to the SQLite worker until the returned function runs. */
export async function pauseDatabase(page: Page): Promise<() => Promise<void>> {
  const flushHandle = await page.evaluateHandle(() => {
    const { postMessage } = Worker.prototype;
    const requests = [];
    Worker.prototype.postMessage = function (...parameters) {
      requests.push({ worker: this, parameters });
    };
    return () => {
      Worker.prototype.postMessage = postMessage;
      for (const { worker, parameters } of requests) worker.postMessage(...parameters);
    };
  });
  return () => flushHandle.evaluate((flushRequests) => flushRequests());
}
