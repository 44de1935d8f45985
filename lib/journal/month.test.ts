import {
  buildAnswers,
  buildExpense,
  buildIncome,
  buildLimits,
  buildPlan,
} from '@/test/support/builders';
import { openTestJournal } from '@/test/support/testJournal';

import { deleteEntry, saveEntry } from './entries';
import { getMonthOverview } from './month';
import { finishPlan, savePlanDraft } from './plans';
import { finishReflection } from './reflections';

let journal;

beforeEach(async () => {
  journal = await openTestJournal();
});

function getJanuaryOverview() {
  return getMonthOverview(journal, '2027-01');
}

describe('figures', () => {
  beforeEach(() => finishPlan(journal, '2027-01', buildPlan()));

  test('follow the plan formulas', async () => {
    await saveEntry(journal, buildExpense({ amountMinor: 4550 }));
    await saveEntry(journal, buildIncome({ amountMinor: 10_000 }));

    expect((await getJanuaryOverview()).figures).toMatchObject({
      availableMinor: 80_000,
      spentMinor: 4550,
      extraIncomeMinor: 10_000,
      remainingMinor: 85_450,
      savedMinor: 115_450,
    });
  });

  test('include the first and last day and no adjacent day', async () => {
    for (const date of ['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01']) {
      await saveEntry(journal, buildExpense({ date, amountMinor: 100 }));
    }

    expect((await getJanuaryOverview()).figures.spentMinor).toBe(200);
  });

  test('exclude a deleted entry at once', async () => {
    const { entryId } = await saveEntry(journal, buildExpense({ amountMinor: 3000 }));
    expect((await getJanuaryOverview()).figures.remainingMinor).toBe(77_000);

    await deleteEntry(journal, entryId);

    expect((await getJanuaryOverview()).figures.remainingMinor).toBe(80_000);
  });
});

describe('categories', () => {
  test('expenses of 0.10 and 0.20 are exactly at a limit of 0.30', async () => {
    await finishPlan(journal, '2027-01', buildPlan({ limits: buildLimits({ needs: 30 }) }));
    await saveEntry(journal, buildExpense({ amountMinor: 10 }));
    await saveEntry(journal, buildExpense({ amountMinor: 20 }));

    const [needs] = (await getJanuaryOverview()).categories;

    expect(needs.remainingMinor).toBe(0);
  });

  test('a limit of zero can be exceeded and a blank limit cannot', async () => {
    await finishPlan(journal, '2027-01', buildPlan({ limits: buildLimits({ needs: 0 }) }));
    await saveEntry(journal, buildExpense({ category: 'needs', amountMinor: 100 }));
    await saveEntry(journal, buildExpense({ category: 'wants', amountMinor: 100 }));

    const [needs, wants] = (await getJanuaryOverview()).categories;

    expect([needs.remainingMinor, wants.remainingMinor]).toEqual([-100, null]);
  });

  test('a month with no plan shows each share of its spending', async () => {
    await saveEntry(journal, buildExpense({ category: 'needs', amountMinor: 300 }));
    await saveEntry(journal, buildExpense({ category: 'culture', amountMinor: 100 }));

    const { categories } = await getJanuaryOverview();

    expect(categories.map((figures) => figures.shareOfSpent)).toEqual([0.75, 0, 0.25, 0]);
  });
});

test('a draft contributes no figure and no limit', async () => {
  await savePlanDraft(journal, '2027-01', buildPlan({ limits: buildLimits({ needs: 100 }) }));

  const { figures, categories } = await getJanuaryOverview();

  expect(figures).toBeNull();
  expect(categories[0].limitMinor).toBeNull();
});

describe('monthsAwaitingReflection', () => {
  test.each([
    ['2027-04-30T12:00:00', []],
    ['2027-05-01T00:00:00', ['2027-04']],
  ])('with an April plan, at %s is %j', async (now, expected) => {
    await finishPlan(journal, '2027-04', buildPlan());
    journal.clock.setNow(now);

    expect((await getMonthOverview(journal, '2027-04')).monthsAwaitingReflection).toEqual(expected);
  });

  test('lists only active months, oldest first', async () => {
    for (const month of ['2026-12', '2026-09', '2026-10']) {
      await finishPlan(journal, month, buildPlan());
    }
    await finishReflection(journal, '2026-10', buildAnswers());
    await savePlanDraft(journal, '2026-11', buildPlan());

    expect((await getJanuaryOverview()).monthsAwaitingReflection).toEqual(['2026-09', '2026-12']);
  });
});
