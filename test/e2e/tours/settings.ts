import { writeSampleJournal } from '@/dev/sample/sampleJournal';

import type { Tour } from './tour';

const BANK_CSV = [
  'Date;Description;Category;Amount',
  '02/01/2027;Corner shop;Groceries;-23,40',
  '03/01/2027;Transfer to savings;Transfer;-200,00',
  `04/01/2027;${'A very long description. '.repeat(10)};Hobbies;-18,00`,
  '05/12/2026;Candles;Hobbies;-9,90',
  '06/01/2027;Typing mistake;Groceries;twelve',
].join('\n');

const tourPreferences: Tour = async (app, visitScene) => {
  const { t, settings } = app;
  for (const name of ['weekStart', 'language', 'appearance'] as const) {
    await settings.openRow(t(`settings.${name}`));
    await visitScene(`${name}-dialog`, app.dialog);
    await app.pressCancel();
  }

  await app.pressButton(t('tags.title'));
  await visitScene('tags', app.getButton(t('tags.new')));
  await app.pressButton(t('tags.deleteNamed', { name: 'Coffee' }));
  await visitScene('delete-tag-dialog', app.dialog);
  await app.pressCancel();
  await app.pressBack();

  await settings.openRow(t('reminders.title'));
  await app.page.context().grantPermissions([]);
  await settings.reminderSwitch.click();
  await visitScene('reminders-denied', app.getButton(t('reminders.openSettings')));
  await app.page.context().grantPermissions(['notifications']);
  await settings.reminderSwitch.click();
  await app.selectOption(t('reminders.modes.monthly'));
  await settings.openRow(t('reminders.day'));
  await visitScene('reminder-day-dialog', app.dialog);
  await app.pressCancel();
  await visitScene('reminders', app.getPicker(t('reminders.time')));
  await app.pressBack();

  await app.pressButton(t('about.title'));
  await visitScene('about', app.getText(t('about.privacy')));
  await app.pressButton(t('method.title'));
  await visitScene('method', app.getText(t('method.introduction')));
  await app.pressBack();
  await app.pressBack();
};

const tourImport: Tour = async (app, visitScene) => {
  const { t } = app;
  await app.pressButton(t('import.title'));
  await app.pickFile(t('import.chooseFile'), 'bank.csv', Buffer.from('caffè', 'latin1'));
  await visitScene('import-refused', app.getText(t('import.fileProblems.notUtf8')));
  await app.pickFile(t('import.chooseFile'), 'bank.csv', BANK_CSV);
  await visitScene('import-columns', app.getText(t('import.columnsTitle')));
  await app.pressNext();
  await app.page.getByRole('radio', { name: t('import.dateOrders.dayFirst') }).click();
  await visitScene('import-questions', app.getText(t('import.questions.dateOrder')));
  await app.pressNext();
  await visitScene('import-categories', app.getText(t('import.categoriesTitle')));
  await app.pressNext();
  await visitScene('import-preview', app.page.getByRole('checkbox'));
  await app.pressButton(t('import.confirm'));
};

const tourData: Tour = async (app, visitScene) => {
  const { t, settings } = app;
  await settings.openRow(t('currency.title'));
  await visitScene('currency', app.setup.search);
  await app.selectOption(/JPY/);
  await visitScene('currency-dialog', app.dialog);
  await app.pressCancel();
  await app.pressBack();

  await app.pressButton(t('export.title'));
  await visitScene('export', app.getButton(t('export.csv')));
  await app.pressBack();
  await app.pressButton(t('erase.title'));
  await visitScene('erase-dialog', app.dialog);
  await app.pressCancel();
};

const tourRestore: Tour = async (app, visitScene) => {
  const { t, settings } = app;
  await app.pressButton(t('restore.title'));
  await visitScene('restore', settings.snapshots);
  await settings.snapshots.first().click();
  await visitScene('restore-dialog', app.dialog);
  await app.pressCancel();
  await app.pickFile(t('restore.fromFile'), 'notes.txt', 'Not a database');
  await visitScene('restore-refused', app.getText(t('errors.notSqlite')));
};

export const tourSettings: Tour = async (app, visitScene) => {
  await app.launchWithJournal(writeSampleJournal, { path: '/settings' });
  await visitScene('settings', app.getButton(app.t('export.title')));
  for (const tour of [tourPreferences, tourData, tourImport, tourRestore])
    await tour(app, visitScene);
};
