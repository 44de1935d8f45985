import axe from 'axe-core';

import type { App } from './pages/App';
import { expect, test } from './support/test';
import { TOURS } from './tours';
import { runTour } from './tours/tour';

const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function listWcagViolations({ page }: App): Promise<string[]> {
  const violations = await page.evaluate(async (tags) => {
    const results = await window.axe.run({ runOnly: tags, resultTypes: ['violations'] });
    return results.violations;
  }, WCAG_22_AA_TAGS);
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`),
  );
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme });

    for (const [tourName, tour] of Object.entries(TOURS)) {
      test(`the ${tourName} tour has no WCAG 2.2 A or AA violation`, async ({ app }) => {
        test.slow();
        await app.page.addInitScript(axe.source);
        await runTour(tour, app, async (sceneName) => {
          expect.soft(await listWcagViolations(app), sceneName).toEqual([]);
        });
      });
    }
  });
}
