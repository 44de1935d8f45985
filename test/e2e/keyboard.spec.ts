import type { Locator } from '@playwright/test';

import { expect, test } from './support/test';

const MAX_TAB_PRESS_COUNT = 60;

/** Presses Tab until `control` has focus. */
async function focusByTab(control: Locator): Promise<void> {
  await control.waitFor();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESS_COUNT; pressCount += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await control.page().keyboard.press('Tab');
  }
  throw new Error(`${control} did not get focus in ${MAX_TAB_PRESS_COUNT} presses of Tab`);
}

async function activateControl(control: Locator): Promise<void> {
  await focusByTab(control);
  await control.page().keyboard.press('Enter');
}

async function typeText(field: Locator, text: string): Promise<void> {
  await focusByTab(field);
  await field.page().keyboard.type(text);
}

test('a month can be planned, logged and reflected on by keyboard alone', async ({ app }) => {
  const { wizard, month } = app;
  async function advanceToStep(number: number) {
    await activateControl(app.getButton('Next'));
    await wizard.getStepIndicator(number).waitFor();
  }
  await app.launchApp({ now: '2027-01-31T12:00:00' });

  await activateControl(app.getButton('Continue'));
  await typeText(wizard.amounts, '2000');
  await advanceToStep(2);
  await typeText(wizard.amounts, '900');
  await advanceToStep(3);
  await typeText(wizard.savingsGoal, '300');
  await advanceToStep(4);
  await advanceToStep(5);
  await activateControl(app.getButton('Finish'));
  await expect(month.remaining).toHaveText('€800.00');

  await activateControl(app.getButton('Add entry'));
  await typeText(app.editor.amount, '45.50');
  await activateControl(app.getControl('radio', 'Wants'));
  await activateControl(app.getButton('Save'));
  await expect(month.remaining).toHaveText('€754.50');

  await activateControl(app.getButton('More options'));
  await expect(app.page.getByRole('menu')).toBeFocused();
  await activateControl(app.getControl('menuitem', 'Reflect on this month'));
  await advanceToStep(2);
  await advanceToStep(3);
  await activateControl(app.getControl('radio', 'Partly'));
  await advanceToStep(4);
  await advanceToStep(5);
  await activateControl(app.getButton('Finish'));
  await activateControl(app.getButton('Done'));
  await expect(app.getText('Remaining · month closed')).toBeVisible();
});

test.describe('a dialog', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchWithJournal();
    await activateControl(app.month.name);
  });

  test('takes focus when it opens', async ({ app }) => {
    await expect(app.dialog.locator(':focus')).toHaveText('Go to a month');
  });

  test('leaves nothing behind it in the tab order', async ({ app, page }) => {
    await app.dialog.waitFor();

    await expect(page.locator('[tabindex="0"]:not([role="dialog"] *, [inert] *)')).toHaveCount(0);
  });

  test('returns focus to its opener when it closes', async ({ app }) => {
    await app.dialog.locator(':focus').waitFor();
    await activateControl(app.getButton('Cancel'));

    await expect(app.month.name).toBeFocused();
  });
});
