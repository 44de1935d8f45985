import fc from 'fast-check';

import { CURRENCY_CODES } from '@/lib/kakeibo/currencies';
import { createMoneyFormatter } from '@/lib/kakeibo/money';
import { journalContentArbitrary, writeJournalContent } from '@/test/support/arbitraries';
import { buildAnswers, buildExpense, buildLimits, buildPlan } from '@/test/support/builders';
import { getJournalPath } from '@/test/support/nodeSqlDriver';
import { dumpTables, getLatestConnection, openTestJournal } from '@/test/support/testJournal';

import { changeCurrency, getExampleHundredths } from './currency';
import { getEntry, saveEntry } from './entries';
import { getEntryPage } from './entryList';
import { finishPlan, getPlanningContext, savePlanDraft } from './plans';
import { finishReflection, getMonthReview } from './reflections';
import { getSettings } from './settings';

/** Omits `revision`, which counts writes. */
function readContent(journal) {
  const tables = dumpTables(getJournalPath(journal.rootDirectory));
  return { ...tables, settings: tables.settings.map(({ revision, ...row }) => row) };
}

async function listDisplayedAmounts(journal) {
  const formatMoney = createMoneyFormatter(await getSettings(journal), 'en-US');
  const { entries } = await getEntryPage(journal, {});
  return entries.map((entry) => formatMoney(entry.amountMinor)).reverse();
}

describe('changeCurrency', () => {
  test.each([
    ['EUR', [4550, 1200], ['JPY'], ['¥45.50', '¥12']],
    ['EUR', [4550, 1200], ['JPY', 'KRW', 'EUR'], ['€45.50', '€12.00']],
    ['EUR', [1200], ['JPY'], ['¥12']],
    ['JPY', [1200], ['EUR'], ['€1,200.00']],
  ])('%s %j changed through %j shows %j', async (currencyCode, amounts, newCodes, expected) => {
    const journal = await openTestJournal({ currencyCode });
    for (const amountMinor of amounts) await saveEntry(journal, buildExpense({ amountMinor }));

    for (const newCode of newCodes) await changeCurrency(journal, newCode);

    expect(await listDisplayedAmounts(journal)).toEqual(expected);
  });

  test('rescales plans and reflections when no amount has a fraction', async () => {
    const journal = await openTestJournal();
    await finishPlan(journal, '2026-12', buildPlan({ limits: buildLimits({ wants: 15_000 }) }));
    await finishReflection(journal, '2026-12', buildAnswers({ actualSavedMinor: -2500 }));

    await changeCurrency(journal, 'JPY');

    expect(await getMonthReview(journal, '2026-12')).toMatchObject({
      plan: { limits: buildLimits({ wants: 150 }) },
      figures: { availableMinor: 800 },
      saving: { goalMinor: 300, savedMinor: -25 },
    });
  });

  test('keeps decimals when the only fraction is a negative saving', async () => {
    const journal = await openTestJournal();
    await finishPlan(journal, '2026-12', buildPlan());
    await finishReflection(journal, '2026-12', buildAnswers({ actualSavedMinor: -2550 }));

    await changeCurrency(journal, 'JPY');

    expect((await getSettings(journal)).storedDecimals).toBe(2);
  });

  test('rolls back the rescale when saving the settings fails', async () => {
    const journal = await openTestJournal({ currencyCode: 'JPY' });
    await saveEntry(journal, buildExpense());
    const expected = readContent(journal);
    await getLatestConnection().executeScript(`
      create temp trigger fail_settings before update on settings
      begin select raise(abort, 'simulated failure'); end`);

    await expect(changeCurrency(journal, 'EUR')).rejects.toBeDefined();

    expect(readContent(journal)).toEqual(expected);
  });

  test.each(['EUR', 'JPY'])('from %s and back leaves every table equal', async (currencyCode) => {
    const codeArbitrary = fc.oneof(fc.constant('KRW'), fc.constantFrom(...CURRENCY_CODES));

    await fc.assert(
      fc.asyncProperty(journalContentArbitrary, codeArbitrary, async (content, otherCode) => {
        const journal = await openTestJournal({ currencyCode });
        await writeJournalContent(journal, content);
        const expected = readContent(journal);

        await changeCurrency(journal, otherCode);
        await changeCurrency(journal, currencyCode);

        expect(readContent(journal)).toEqual(expected);
      }),
      { numRuns: 6 },
    );
  });
});

describe('an amount that a currency change raised above the cap', () => {
  const RESCALED_MINOR = 99_999_999_900;
  let journal;
  let entryId;

  beforeEach(async () => {
    journal = await openTestJournal({ currencyCode: 'JPY' });
    ({ entryId } = await saveEntry(journal, buildExpense({ amountMinor: 999_999_999 })));
    await finishPlan(journal, '2026-12', buildPlan({ savingsGoalMinor: 999_999_999 }));
    await changeCurrency(journal, 'EUR');
  });

  test('stays valid when its entry is edited', async () => {
    const input = buildExpense({ amountMinor: RESCALED_MINOR, note: 'Edited' });

    await saveEntry(journal, input, { entryId });

    expect(await getEntry(journal, entryId)).toMatchObject(input);
  });

  test('stays valid when its plan is copied', async () => {
    const { previousPlan } = await getPlanningContext(journal, '2027-01');

    await finishPlan(journal, '2027-01', previousPlan);

    expect((await getMonthReview(journal, '2027-01')).plan.savingsGoalMinor).toBe(RESCALED_MINOR);
  });

  test('is rejected in a new entry', async () => {
    const input = buildExpense({ amountMinor: RESCALED_MINOR });

    await expect(saveEntry(journal, input)).rejects.toMatchObject({ code: 'invalidInput' });
  });
});

describe('getExampleHundredths', () => {
  const limitOnlyPlan = buildPlan({
    incomeLines: [],
    fixedLines: [],
    savingsGoalMinor: 0,
    limits: buildLimits({ wants: 150 }),
  });

  test.each([
    ['nothing', async () => undefined, null],
    ['an entry', (journal) => saveEntry(journal, buildExpense({ amountMinor: 12 })), 1200],
    ['a plan', (journal) => finishPlan(journal, '2027-01', buildPlan()), 20_000_000],
    ['a draft', (journal) => savePlanDraft(journal, '2027-01', buildPlan()), 20_000_000],
    ['a limit', (journal) => finishPlan(journal, '2027-01', limitOnlyPlan), 15_000],
  ])('reads a JPY journal that holds %s', async (_description, seedJournal, expected) => {
    const journal = await openTestJournal({ currencyCode: 'JPY' });
    await seedJournal(journal);

    expect(await getExampleHundredths(journal)).toBe(expected);
  });
});
