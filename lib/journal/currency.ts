import { ALL_DATES, getMonthOf } from '@/lib/kakeibo/calendar';
import { getCurrency, type CurrencyCode } from '@/lib/kakeibo/currencies';
import { rescaleAmount } from '@/lib/kakeibo/money';
import { listPlanAmounts } from '@/lib/kakeibo/plan';
import type { Settings } from '@/lib/kakeibo/settings';
import type { Repository } from '@/lib/ports';

import { commitChange, type Journal } from './journal';
import { runWithSnapshot } from './snapshots';

/** Switches currency inside the caller's transaction, keeping the face value of every amount. */
export async function applyCurrency(
  repository: Repository,
  currencyCode: CurrencyCode,
): Promise<Settings> {
  const previous = await repository.getSettings();
  const { decimals } = getCurrency(currencyCode);
  const wouldLoseFractions =
    decimals < previous.storedDecimals && (await repository.hasFractionalAmounts());
  const storedDecimals = wouldLoseFractions ? previous.storedDecimals : decimals;

  if (storedDecimals !== previous.storedDecimals) await repository.rescaleAmounts(storedDecimals);
  const settings = { ...previous, currencyCode, storedDecimals };
  await repository.saveSettings(settings);
  return settings;
}

export async function changeCurrency(journal: Journal, currencyCode: CurrencyCode): Promise<void> {
  await runWithSnapshot(journal, 'currency', () =>
    commitChange(journal, (repository) => applyCurrency(repository, currencyCode)),
  );
}

async function findExampleAmountMinor(repository: Repository): Promise<number | undefined> {
  const [latestEntry] = await repository.searchEntries({}, 1);
  if (latestEntry) return latestEntry.amountMinor;

  const plans = await repository.listPlans(getMonthOf(ALL_DATES.from), getMonthOf(ALL_DATES.to));
  return plans
    .toReversed()
    .flatMap(listPlanAmounts)
    .find((amountMinor) => amountMinor > 0);
}

/** Returns one of the user's amounts, scaled to 2 decimals, for the currency change warning. */
export function getExampleHundredths(journal: Journal): Promise<number | null> {
  return journal.database.runRead(async (repository) => {
    const { storedDecimals } = await repository.getSettings();
    const amountMinor = await findExampleAmountMinor(repository);
    if (amountMinor === undefined) return null;
    return rescaleAmount(amountMinor, storedDecimals, 2);
  });
}
