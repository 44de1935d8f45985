import { test } from './support/persistentTest';
import { expect } from './support/test';

test('the currency, the plan and the entries survive a reload', async ({ app }) => {
  await app.launchApp();
  await app.setup.completeSetup('GBP');
  await app.wizard.fillPlan();
  await app.wizard.finishFromStep(3);
  await app.editor.addExpense({ amount: '45.50', category: 'wants', note: 'Dinner' });

  await app.page.reload();

  await expect(app.month.remaining).toHaveText('£754.50');
  await expect(app.entries.getRow('Dinner')).toBeVisible();
});

test('the sample journal is separate from the user’s journal', async ({ app }) => {
  await app.launchApp();
  await app.setup.completeSetup('JPY');
  await app.pressClose();
  await app.editor.addExpense({ amount: '1200', category: 'needs' });

  await app.page.goto('/?sample');
  // The app starts only after 14 months of sample data are written.
  await expect(app.month.remaining).toContainText('€', { timeout: 60_000 });
  await app.page.goto('/');

  await expect(app.month.spent).toHaveText('¥1,200');
  await app.openTab('entries');
  await expect(app.entries.rows).toHaveCount(1);
});
