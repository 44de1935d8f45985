import { sumSavings } from '@/lib/kakeibo/monthRecord';
import { buildAnswers, buildExpense, buildPlan } from '@/test/support/builders';
import { openTestJournal } from '@/test/support/testJournal';

import { saveEntry } from './entries';
import { getYearReview, listRecordedYears } from './history';
import { finishPlan, savePlanDraft } from './plans';
import { finishReflection, saveReflectionAnswers } from './reflections';
import { saveTag } from './tags';

const YEAR_2026 = { from: '2026-01-01', to: '2026-12-31' };

let journal;

beforeEach(async () => {
  journal = await openTestJournal({ now: '2027-03-31T12:00:00' });
});

describe('listRecordedYears', () => {
  test('lists the past months of each year with content, newest first', async () => {
    await saveEntry(journal, buildExpense({ date: '2024-06-01' }));
    await savePlanDraft(journal, '2025-06', buildPlan());
    await finishPlan(journal, '2027-01', buildPlan());

    expect(await listRecordedYears(journal)).toEqual([
      { from: '2027-01-01', to: '2027-02-28' },
      { from: '2024-01-01', to: '2024-12-31' },
    ]);
  });

  test('includes the current month only once it is closed', async () => {
    await finishPlan(journal, '2027-03', buildPlan());
    expect(await listRecordedYears(journal)).toEqual([]);

    await finishReflection(journal, '2027-03', buildAnswers());

    expect(await listRecordedYears(journal)).toEqual([{ from: '2027-01-01', to: '2027-03-31' }]);
  });
});

describe('getYearReview', () => {
  beforeEach(async () => {
    await savePlanDraft(journal, '2026-09', buildPlan());
    await saveEntry(journal, buildExpense({ date: '2026-10-05', amountMinor: 700 }));
    await finishPlan(journal, '2026-11', buildPlan());
    await finishReflection(journal, '2026-11', buildAnswers({ actualSavedMinor: 25_000 }));
    await finishPlan(journal, '2026-12', buildPlan());
    await saveReflectionAnswers(journal, '2026-12', buildAnswers({ actualSavedMinor: 1 }));
  });

  test('lists unplanned, closed and active months, but no draft', async () => {
    expect((await getYearReview(journal, YEAR_2026)).months).toMatchObject([
      { month: '2026-10', spentMinor: 700, saving: null },
      { month: '2026-11', saving: { savedMinor: 25_000 }, reflection: { promiseKept: 'yes' } },
      { month: '2026-12', saving: { savedMinor: 110_000 }, reflection: null },
    ]);
  });

  test('its savings sum over the planned months', async () => {
    const { months } = await getYearReview(journal, YEAR_2026);

    expect(sumSavings(months)).toEqual({ goalMinor: 60_000, savedMinor: 135_000 });
  });

  test('lists the three tags with the most spending', async () => {
    for (const amountMinor of [200, 400, 100, 300]) {
      const { id } = await saveTag(journal, { name: `Tag ${amountMinor}`, emoji: '🎁' });
      await saveEntry(journal, buildExpense({ date: '2026-05-01', amountMinor, tagIds: [id] }));
    }

    const { topTags } = await getYearReview(journal, YEAR_2026);

    expect(topTags.map(({ tag }) => tag.name)).toEqual(['Tag 400', 'Tag 300', 'Tag 200']);
  });
});
