import { createTestServices, openTestJournal } from '@/test/support/testJournal';

import { openJournal } from './open';
import { completeSetup, getSettings, updatePreferences } from './settings';

test('completeSetup stores the currency with its own decimals, and the week start', async () => {
  const { journal } = await openJournal(createTestServices());

  await completeSetup(journal, { currencyCode: 'JPY', weekStart: 0 });

  expect(await getSettings(journal)).toMatchObject({
    currencyCode: 'JPY',
    storedDecimals: 0,
    weekStart: 0,
    language: null,
    reminderMode: 'off',
    onboarded: true,
  });
});

test('concurrent preference updates do not overwrite each other', async () => {
  const journal = await openTestJournal();

  await Promise.all([
    updatePreferences(journal, { language: 'it' }),
    updatePreferences(journal, { hideAmounts: true }),
  ]);

  expect(await getSettings(journal)).toMatchObject({ language: 'it', hideAmounts: true });
});
