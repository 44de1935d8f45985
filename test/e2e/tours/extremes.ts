import { saveEntry } from '@/lib/journal/entries';
import { finishPlan } from '@/lib/journal/plans';
import { saveTag } from '@/lib/journal/tags';
import { CATEGORIES } from '@/lib/kakeibo/category';
import { buildExpense, buildIncome, buildLimits, buildPlan } from '@/test/support/builders';

import type { Seed } from '../support/journalFile';
import type { Tour } from './tour';

const MAX_AMOUNT_MINOR = 999_999_999;
const LONGEST_NOTE = 'A note as long as a note can be, with more to say. '.repeat(4).slice(0, 200);

/** Two overspent months with the largest amounts and the longest texts. */
const writeExtremes: Seed = async (journal) => {
  const tag = await saveTag(journal, { name: 'Wedding weekend with Mum', emoji: '👨‍👩‍👧' });
  const fields = { amountMinor: MAX_AMOUNT_MINOR, note: LONGEST_NOTE, tagIds: [tag.id] };
  const plan = buildPlan({
    incomeLines: [{ label: LONGEST_NOTE.slice(0, 40), amountMinor: MAX_AMOUNT_MINOR }],
    savingsPurpose: LONGEST_NOTE.slice(0, 80),
    promises: [LONGEST_NOTE],
    limits: buildLimits({ needs: MAX_AMOUNT_MINOR, wants: 100, culture: 0 }),
  });

  for (const month of ['2026-12', '2027-01']) {
    const date = `${month}-15`;
    await finishPlan(journal, month, plan);
    await saveEntry(journal, buildIncome({ ...fields, date }));
    for (const category of CATEGORIES)
      await saveEntry(journal, buildExpense({ ...fields, date, category }));
  }
};

export const tourExtremes: Tour = async (app, visitScene) => {
  const { t, month, reflection } = app;
  await app.launchWithJournal(writeExtremes);
  await visitScene('extreme-month', month.remaining);
  await month.allowance.click();
  await visitScene('extreme-calendar', app.getTestId('week-total'));
  await app.pressBack();
  await app.selectMenuItem(t('journal.title'));
  await visitScene('extreme-journal', app.getTestId('record-2026-12'));
  await app.pressBack();

  await app.openTab('entries');
  await visitScene('extreme-entries', app.entries.rows);
  await app.entries.rows.first().click();
  await visitScene('extreme-editor', app.editor.amount);
  await app.pressClose();
  await app.openTab('stats');
  await app.stats.selectUnit('year');
  await visitScene('extreme-stats', app.getText(t('stats.byMonth')));

  await app.openTab('month');
  await month.banner.click();
  await reflection.advanceToStep(2);
  await visitScene('extreme-reflection', reflection.actualSaving);
};
