import { expect, test } from './support/test';

test('three months of kakeibo with the app left open', async ({ app }) => {
  test.slow();
  const { wizard, month, editor, reflection } = app;

  await test.step('plans January with a promise and logs an expense', async () => {
    await app.launchApp({ now: '2027-01-20T09:00:00' });
    await app.setup.completeSetup('EUR');
    await wizard.fillPlan();
    await app.getField('What is it for?').fill('A trip to Kyoto');
    await app.getField('Promise 1').fill('Cook on weekdays');
    await wizard.finishFromStep(3);
    await editor.addExpense({ amount: '500', category: 'needs' });

    await expect(month.promises).toContainText(/A trip to Kyoto.*Cook on weekdays/);
    await expect(month.remaining).toHaveText('€300.00');
  });

  await test.step('crosses midnight into February', async () => {
    await app.advanceClockTo('2027-01-31T23:50:00');
    await expect(app.getText('Remaining · 1 day left')).toBeVisible();
    await expect(month.banner).toBeHidden();

    await app.advanceClockTo('2027-02-01T00:00:05');
    await expect(month.name).toContainText('February 2027');
    await expect(month.banner).toContainText('Reflect on January');
  });

  await test.step('skips the reflection and keeps February', async () => {
    await app.pressButton('Plan this month');
    await app.pressButton('Copy last month');
    await wizard.finishFromStep(1);
    await app.advanceClockTo('2027-02-14T20:00:00');
    await expect(app.getText('Remaining · 15 days left')).toBeVisible();
    await editor.addExpense({ amount: '850', category: 'wants' });

    await expect(month.remaining).toHaveText('-€50.00');
  });

  await test.step('catches up on January in March', async () => {
    await app.advanceClockTo('2027-03-01T08:00:00');
    await expect(month.name).toContainText('March 2027');
    await expect(month.banner).toContainText(/Reflect on January.*1 more month is waiting/);

    await month.banner.click();
    await reflection.advanceToStep(2);
    await expect(reflection.actualSaving).toHaveValue('600.00');
    await reflection.advanceToStep(3);
    await expect(app.getText('Cook on weekdays')).toBeVisible();
    await app.selectOption('Partly');
    await reflection.finishFromStep(3);
    await app.pressButton('Done');
  });

  await test.step('closes February with a resolution', async () => {
    await expect(month.banner).toContainText('Reflect on February');
    await month.banner.click();
    await reflection.completeSteps({ changeNext: 'Eat out once a week' });

    await expect(app.getTestId('saving-actual')).toHaveText('€250.00');
    await expect(app.getButton('Export database')).toBeVisible();
  });

  await test.step('meets the resolution in the March wizard', async () => {
    await app.pressButton('Plan March');
    await app.pressButton('Copy last month');
    await wizard.advanceToStep(2);
    await wizard.advanceToStep(3);
    await expect(app.getTestId('previous-resolution')).toContainText('Eat out once a week');
    await app.pressButton('Make it a promise');
    await wizard.finishFromStep(3);

    await expect(month.promises).toContainText('Eat out once a week');
    await expect(month.remaining).toHaveText('€800.00');
    await expect(month.banner).toBeHidden();
  });
});
