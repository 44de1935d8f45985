import type { Tour } from './tour';

export const tourFirstLaunch: Tour = async (app, visitScene) => {
  const { t, wizard, editor, settings } = app;
  await app.launchApp();
  await visitScene('setup', app.setup.search);
  await app.setup.search.fill('zzz');
  await visitScene('setup-no-matches', app.getText(t('currency.noMatches')));
  await app.setup.completeSetup('EUR');
  await visitScene('wizard-empty', wizard.labels);
  await app.pressClose();

  await visitScene('month-empty', app.getButton(t('month.plan')));
  await app.selectMenuItem(t('journal.title'));
  await visitScene('journal-empty', app.getText(t('journal.emptyTitle')));
  await app.pressBack();
  await app.openTab('entries');
  await visitScene('entries-empty', app.getText(t('entries.emptyTitle')));
  await app.openTab('stats');
  await visitScene('stats-empty', app.getText(t('stats.emptyTitle')));
  await app.openTab('settings');
  await settings.openRow(t('tags.title'));
  await visitScene('tags-empty', app.getText(t('tags.emptyTitle')));
  await app.pressBack();

  await app.openTab('month');
  await app.pressButton(t('month.plan'));
  await wizard.fillLastLine('Salary', '12abc');
  await app.pressNext();
  await visitScene('wizard-invalid', app.getText(t('validation.amount.malformed')));
  await wizard.fillPlan({ income: '1000' });
  await wizard.advanceToStep(4);
  await wizard.advanceToStep(5);
  await visitScene('wizard-negative', app.getTestId('plan-available'));
  await app.pressClose();
  await visitScene('month-draft', app.getButton(t('month.continuePlan')));

  await editor.openEditor();
  await editor.pressSave();
  await visitScene('editor-invalid', app.getText(t('validation.chooseCategory')));
  await editor.fillExpense({ amount: '12.50', category: 'wants' });
  await editor.pressSave();
  await visitScene('month-unplanned', app.month.spent);
};
