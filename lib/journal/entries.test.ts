import { buildAnswers, buildExpense, buildIncome, buildPlan } from '@/test/support/builders';
import { openTestJournal } from '@/test/support/testJournal';

import { changeCurrency } from './currency';
import { deleteEntry, getEntry, saveEntry, undoEntryChange } from './entries';
import { getMonthOverview } from './month';
import { finishPlan } from './plans';
import { finishReflection } from './reflections';
import { deleteTag, saveTag } from './tags';

let journal;

beforeEach(async () => {
  journal = await openTestJournal();
});

async function getMonthStatus(month) {
  return (await getMonthOverview(journal, month)).plan.status;
}

describe('saveEntry', () => {
  test('stores every field with the tag links', async () => {
    const tag = await saveTag(journal, { name: 'Gifts', emoji: '🎁' });
    const input = buildExpense({
      amountMinor: 4550,
      note: "Caffè '); drop table entries;--",
      tagIds: [tag.id],
    });

    const { entryId } = await saveEntry(journal, input);

    expect(await getEntry(journal, entryId)).toMatchObject(input);
  });

  test('stores no category for income', async () => {
    const { entryId } = await saveEntry(journal, buildIncome({ category: 'wants' }));

    expect((await getEntry(journal, entryId)).category).toBeNull();
  });

  test('strips characters that a phone cannot store', async () => {
    const { entryId } = await saveEntry(journal, buildExpense({ note: 'a\0b\uD83Dc🎁' }));

    expect((await getEntry(journal, entryId)).note).toBe('abc🎁');
  });

  test('keeps the creation time when updating', async () => {
    const { entryId } = await saveEntry(journal, buildExpense());
    const { createdAt } = await getEntry(journal, entryId);

    await saveEntry(journal, buildExpense({ amountMinor: 1 }), { entryId });

    expect(await getEntry(journal, entryId)).toMatchObject({ createdAt, amountMinor: 1 });
  });

  test.each([{ amountMinor: 999_999_999 }, { date: '2028-01-15' }, { note: '🎁'.repeat(200) }])(
    'accepts boundary value %#',
    async (overrides) => {
      const { entryId } = await saveEntry(journal, buildExpense(overrides));

      expect(await getEntry(journal, entryId)).toMatchObject(overrides);
    },
  );

  test.each([
    ['a zero amount', { amountMinor: 0 }],
    ['a fractional amount', { amountMinor: 1.5 }],
    ['an amount above the cap', { amountMinor: 1_000_000_000 }],
    ['a missing category', { category: null }],
    ['a nonexistent date', { date: '2027-02-30' }],
    ['a date more than a year ahead', { date: '2028-01-16' }],
    ['a note of 201 characters', { note: 'a'.repeat(201) }],
  ])('rejects %s', async (_description, overrides) => {
    await expect(saveEntry(journal, buildExpense(overrides))).rejects.toMatchObject({
      code: 'invalidInput',
    });
  });

  test('keeps the old entry when writing its tag links fails', async () => {
    const { entryId } = await saveEntry(journal, buildExpense());
    const expected = await getEntry(journal, entryId);

    const update = saveEntry(journal, buildExpense({ amountMinor: 1, tagIds: ['missing'] }), {
      entryId,
    });

    await expect(update).rejects.toMatchObject({ message: 'FOREIGN KEY constraint failed' });
    expect(await getEntry(journal, entryId)).toEqual(expected);
  });

  test('commits a write that was queued during a failing one', async () => {
    const [failed, succeeded] = await Promise.allSettled([
      saveEntry(journal, buildExpense({ tagIds: ['missing'] })),
      saveEntry(journal, buildExpense()),
    ]);

    expect([failed.status, succeeded.status]).toEqual(['rejected', 'fulfilled']);
    expect((await journal.database.getState()).entryCount).toBe(1);
  });

  test('announces only committed changes', async () => {
    const listener = jest.fn();
    journal.subscribeToChanges(listener);

    await Promise.allSettled([
      saveEntry(journal, buildExpense({ amountMinor: 0 })),
      saveEntry(journal, buildExpense()),
    ]);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('in a closed month', () => {
  const decemberExpense = buildExpense({ date: '2026-12-10' });
  let entryId;

  beforeEach(async () => {
    await finishPlan(journal, '2026-12', buildPlan());
    ({ entryId } = await saveEntry(journal, decemberExpense));
    await finishReflection(journal, '2026-12', buildAnswers());
  });

  test.each([
    ['adding an entry', () => saveEntry(journal, decemberExpense)],
    ['moving an entry out', () => saveEntry(journal, buildExpense(), { entryId })],
    ['deleting an entry', () => deleteEntry(journal, entryId)],
  ])('%s is rejected with the month', async (_description, writeEntry) => {
    await expect(writeEntry()).rejects.toMatchObject({ code: 'monthClosed', months: ['2026-12'] });
  });

  test('reopenMonths reopens the month', async () => {
    await saveEntry(journal, decemberExpense, { reopenMonths: true });

    expect(await getMonthStatus('2026-12')).toBe('active');
  });

  test('undo closes the month again', async () => {
    const change = await deleteEntry(journal, entryId, { reopenMonths: true });

    await undoEntryChange(journal, change);

    expect(await getMonthStatus('2026-12')).toBe('closed');
  });
});

describe('undoEntryChange', () => {
  test('removes a created entry', async () => {
    const change = await saveEntry(journal, buildExpense());

    await undoEntryChange(journal, change);

    expect(await getEntry(journal, change.entryId)).toBeNull();
  });

  test.each([
    ['an update', (entryId) => saveEntry(journal, buildIncome(), { entryId })],
    ['a delete', (entryId) => deleteEntry(journal, entryId)],
  ])('restores the exact entry after %s', async (_description, changeEntry) => {
    const tag = await saveTag(journal, { name: 'Gifts', emoji: '🎁' });
    const { entryId } = await saveEntry(journal, buildExpense({ tagIds: [tag.id] }));
    const expected = await getEntry(journal, entryId);

    await undoEntryChange(journal, await changeEntry(entryId));

    expect(await getEntry(journal, entryId)).toEqual(expected);
  });

  test('omits a tag that was deleted in between', async () => {
    const tag = await saveTag(journal, { name: 'Gifts', emoji: '🎁' });
    const { entryId } = await saveEntry(journal, buildExpense({ tagIds: [tag.id] }));
    const change = await deleteEntry(journal, entryId);
    await deleteTag(journal, tag.id);

    await undoEntryChange(journal, change);

    expect((await getEntry(journal, entryId)).tagIds).toEqual([]);
  });

  test('is rejected after a currency change rescaled the journal', async () => {
    const { entryId } = await saveEntry(journal, buildExpense({ amountMinor: 4550 }));
    const change = await deleteEntry(journal, entryId);
    await changeCurrency(journal, 'JPY');

    await expect(undoEntryChange(journal, change)).rejects.toMatchObject({ code: 'invalidInput' });
  });
});
