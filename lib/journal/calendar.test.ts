import { buildExpense, buildIncome, buildPlan } from '@/test/support/builders';
import { openTestJournal } from '@/test/support/testJournal';

import { getSpendingCalendar } from './calendar';
import { saveEntry } from './entries';
import { finishPlan, savePlanDraft } from './plans';

test.each([
  [1, [3000, 7000, 7000, 7000, 7000]],
  [0, [2000, 7000, 7000, 7000, 7000, 1000]],
])('with weekStart %i, 310 available in January is shared as %j', async (weekStart, expected) => {
  const journal = await openTestJournal({ weekStart });
  await finishPlan(journal, '2027-01', buildPlan({ savingsGoalMinor: 79_000 }));

  const weeks = await getSpendingCalendar(journal, '2027-01');

  expect(weeks.map((week) => week.shareMinor)).toEqual(expected);
});

test('a draft gives the weeks no share', async () => {
  const journal = await openTestJournal();
  await savePlanDraft(journal, '2027-01', buildPlan());

  const [firstWeek] = await getSpendingCalendar(journal, '2027-01');

  expect(firstWeek.shareMinor).toBeNull();
});

test('a week that spans two months counts only the days of the month shown', async () => {
  const journal = await openTestJournal();
  await saveEntry(journal, buildExpense({ date: '2026-12-31', amountMinor: 100 }));
  await saveEntry(journal, buildExpense({ date: '2027-01-01', amountMinor: 20 }));

  const [firstWeek] = await getSpendingCalendar(journal, '2027-01');

  expect(firstWeek.spentMinor).toBe(20);
});

test('a day is spend-free once it has ended with no expense', async () => {
  const journal = await openTestJournal({ now: '2027-01-04T12:00:00' });
  await saveEntry(journal, buildExpense({ date: '2027-01-02' }));
  await saveEntry(journal, buildIncome({ date: '2027-01-03' }));

  const days = (await getSpendingCalendar(journal, '2027-01')).flatMap((week) => week.days);

  expect(days.filter((day) => day.isSpendFree).map((day) => day.date)).toEqual([
    '2027-01-01',
    '2027-01-03',
  ]);
});
