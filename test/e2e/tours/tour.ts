import { expect, type Locator } from '@playwright/test';

import type { App } from '../pages/App';

/** Waits for `readyLocator`, then inspects the scene now on screen. */
export type VisitScene = (sceneName: string, readyLocator: Locator) => Promise<void>;

export type Tour = (app: App, visitScene: VisitScene) => Promise<void>;

export function runTour(tour: Tour, app: App, inspectScene: (sceneName: string) => Promise<void>) {
  return tour(app, async (sceneName, readyLocator) => {
    await readyLocator.first().waitFor();
    await expect(app.getControl('progressbar', app.t('common.loading'))).toHaveCount(0);
    await inspectScene(sceneName);
  });
}
