import { buildAnswers, buildLimits, buildPlan } from '@/test/support/builders';
import { openTestJournal } from '@/test/support/testJournal';

import { finishPlan, getPlanningContext, savePlanDraft } from './plans';
import { finishReflection } from './reflections';

let journal;

beforeEach(async () => {
  journal = await openTestJournal();
});

async function getPlan(month) {
  return (await getPlanningContext(journal, month)).plan;
}

describe('savePlanDraft', () => {
  test('stores a new plan as a draft', async () => {
    await savePlanDraft(journal, '2027-01', buildPlan());

    expect(await getPlan('2027-01')).toMatchObject({ ...buildPlan(), status: 'draft' });
  });

  test('leaves an active plan unchanged', async () => {
    await finishPlan(journal, '2027-01', buildPlan());
    const expected = await getPlan('2027-01');

    await savePlanDraft(journal, '2027-01', buildPlan({ savingsGoalMinor: 1 }));

    expect(await getPlan('2027-01')).toEqual(expected);
  });
});

describe('finishPlan', () => {
  test('activates a draft and replaces its fields, keeping the line order', async () => {
    await savePlanDraft(journal, '2027-01', buildPlan({ limits: buildLimits({ needs: 5 }) }));
    const input = buildPlan({
      incomeLines: ['Salary', 'Bonus', 'Tutoring'].map((label) => ({ label, amountMinor: 100 })),
      fixedLines: [],
      savingsPurpose: 'Kyoto',
      promises: ['Cook', 'Walk', 'Read'],
      limits: buildLimits({ wants: 0 }),
    });

    await finishPlan(journal, '2027-01', input);

    expect(await getPlan('2027-01')).toMatchObject({ ...input, status: 'active' });
  });

  test.each([
    ['a zero goal', { savingsGoalMinor: 0 }],
    ['a negative available amount', { savingsGoalMinor: 500_000 }],
    ['limits above the available amount', { limits: buildLimits({ needs: 500_000 }) }],
    ['a label of 40 characters', { fixedLines: [{ label: '🎁'.repeat(40), amountMinor: 1 }] }],
  ])('accepts %s', async (_description, overrides) => {
    await finishPlan(journal, '2027-01', buildPlan(overrides));

    expect(await getPlan('2027-01')).toMatchObject(overrides);
  });

  test.each([
    ['a line of zero', { fixedLines: [{ label: 'Rent', amountMinor: 0 }] }],
    ['a label of 41 characters', { fixedLines: [{ label: 'a'.repeat(41), amountMinor: 1 }] }],
    ['a negative goal', { savingsGoalMinor: -1 }],
    ['a limit above the cap', { limits: buildLimits({ needs: 1_000_000_000 }) }],
    ['four promises', { promises: ['a', 'b', 'c', 'd'] }],
  ])('rejects %s', async (_description, overrides) => {
    await expect(finishPlan(journal, '2027-01', buildPlan(overrides))).rejects.toMatchObject({
      code: 'invalidInput',
    });
  });

  test('drops blank promises', async () => {
    await finishPlan(journal, '2027-01', buildPlan({ promises: [' ', 'Cook', ''] }));

    expect((await getPlan('2027-01')).promises).toEqual(['Cook']);
  });
});

describe('with a closed month', () => {
  beforeEach(async () => {
    await finishPlan(journal, '2026-12', buildPlan());
    await finishReflection(journal, '2026-12', buildAnswers({ changeNext: 'Fewer taxis' }));
  });

  test('editing its plan is rejected', async () => {
    await expect(finishPlan(journal, '2026-12', buildPlan())).rejects.toMatchObject({
      code: 'monthClosed',
      months: ['2026-12'],
    });
  });

  test('reopenMonths reopens it and applies the edit', async () => {
    const input = buildPlan({ savingsGoalMinor: 1 });

    await finishPlan(journal, '2026-12', input, { reopenMonths: true });

    expect(await getPlan('2026-12')).toMatchObject({ status: 'active', savingsGoalMinor: 1 });
  });

  test('an invalid edit leaves it closed', async () => {
    const input = buildPlan({ savingsGoalMinor: -1 });

    await expect(finishPlan(journal, '2026-12', input, { reopenMonths: true })).rejects.toThrow();

    expect((await getPlan('2026-12')).status).toBe('closed');
  });

  test('the next plan receives its resolution', async () => {
    expect((await getPlanningContext(journal, '2027-01')).previousResolution).toBe('Fewer taxis');
  });
});

test('previousPlan is the latest earlier plan that is not a draft', async () => {
  for (const month of ['2026-09', '2026-10', '2027-01', '2027-02']) {
    await finishPlan(journal, month, buildPlan());
  }
  await savePlanDraft(journal, '2026-12', buildPlan());

  expect((await getPlanningContext(journal, '2027-01')).previousPlan.month).toBe('2026-10');
});
