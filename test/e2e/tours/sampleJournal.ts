import { writeSampleJournal } from '@/dev/sample/sampleJournal';

import type { Tour } from './tour';

const tourMonth: Tour = async (app, visitScene) => {
  const { t, month } = app;
  await visitScene('month', month.remaining);
  await month.name.click();
  await visitScene('month-picker', app.dialog);
  await app.pressCancel();
  await app.pressButton(t('settings.hideAmounts'));
  await visitScene('month-hidden', app.getButton(t('settings.showAmounts')));
  await app.pressButton(t('settings.showAmounts'));

  await month.allowance.click();
  await visitScene('calendar', app.getTestId('week-total'));
  await app.pressButton(new RegExp(t('common.today')));
  await visitScene('calendar-day', app.getButton(t('entry.add')));
  await app.pressBack();
  await app
    .getButton(new RegExp(t('calendar.nothingSpent')))
    .first()
    .click();
  await visitScene('calendar-day-empty', app.getButton(t('entry.add')));
  await app.pressBack();
  await app.pressBack();

  await app.selectMenuItem(t('journal.title'));
  await visitScene('journal', app.getTestId('record-2026-12'));
  await app.getTestId('record-2026-12').getByRole('button').click();
  await visitScene('journal-month', app.getText(t('journal.numbers')));
  await app.pressBack();
  await app.pressBack();
};

const tourEditor: Tour = async (app, visitScene) => {
  const { t, editor } = app;
  await editor.openEditor();
  await editor.fillExpense({ amount: '12.50 + 3.20', category: 'wants' });
  await visitScene('editor', editor.suggestions);
  await app.selectOption(t('entryTypes.income'));
  await visitScene('editor-income', app.getText(t('entry.incomeHint')));
  await app.pressButton(t('tags.new'));
  await visitScene('tag-dialog', app.dialog);
  await app.pressCancel();
  await app.pressClose();
  await visitScene('discard-dialog', app.dialog);
  await app.pressButton(t('discard.confirm'));
};

const tourEntries: Tour = async (app, visitScene) => {
  const { t, entries } = app;
  await app.openTab('entries');
  await visitScene('entries', entries.rows);
  await entries.rows.first().click();
  await visitScene('editor-existing', app.editor.amount);
  await app.pressClose();
  await entries.swipeLeft(entries.rows.first());
  await app.pressButton(t('common.delete'));
  await visitScene('delete-entry-dialog', app.dialog);
  await app.pressCancel();

  await entries.openFilters();
  await app.selectOption(t('filters.lastMonth'));
  await app.getControl('checkbox', t('categories.wants')).click();
  await visitScene('filter-sheet', app.dialog);
  await entries.applyFilters();
  await visitScene('entries-filtered', entries.matchSummary.filter({ hasText: /\d/ }));
  await entries.search.fill('zzz');
  await visitScene('entries-no-matches', app.getText(t('entries.noMatchesTitle')));
};

const tourStats: Tour = async (app, visitScene) => {
  await app.openTab('stats');
  for (const unit of ['month', 'week', 'year'] as const) {
    await app.stats.selectUnit(unit);
    await visitScene(`stats-${unit}`, app.getText(app.t(`stats.comparedWith.${unit}`)));
  }
  await app.pressButton(app.t('previousPeriod.year'));
  await visitScene('stats-past-year', app.getText('2025'));
};

const tourWizard: Tour = async (app, visitScene) => {
  const { t, wizard } = app;
  await app.openTab('month');
  await app.selectMenuItem(t('month.editPlan'));
  await app.pressButton(t('plan.copyLastMonth'));
  await visitScene('replace-plan-dialog', app.dialog);
  await app.pressCancel();
  for (const number of [1, 2, 3, 4, 5]) {
    if (number > 1) await wizard.advanceToStep(number);
    await visitScene(`wizard-${number}`, wizard.getStepIndicator(number));
  }
  await app.pressClose();
};

const tourReflection: Tour = async (app, visitScene) => {
  const { t, month, reflection } = app;
  await month.showPreviousMonth();
  await app.getText(new RegExp(t('month.closed'))).waitFor();
  await app.pressButton(t('common.more'));
  await visitScene('month-menu', app.getControl('menuitem', t('month.reopen')));
  await app.getControl('menuitem', t('month.reopen')).click();
  await visitScene('reopen-dialog', app.dialog);
  await app.pressButton(t('reopen.confirm'));
  await visitScene('month-banner', month.banner);

  await month.banner.click();
  for (const number of [1, 2, 3, 4, 5]) {
    if (number > 1) await reflection.advanceToStep(number);
    await visitScene(`reflection-${number}`, reflection.getStepIndicator(number));
  }
  await reflection.finishFromStep(5);
  await visitScene('reflection-closed', app.getText(t('reflection.closedTitle')));
};

export const tourSampleJournal: Tour = async (app, visitScene) => {
  await app.launchWithJournal(writeSampleJournal, { now: '2027-01-21T12:00:00' });
  for (const tour of [tourMonth, tourEditor, tourEntries, tourStats, tourWizard, tourReflection]) {
    await tour(app, visitScene);
  }
};
