import type { WeekStart } from '@/lib/kakeibo/calendar';
import type { CurrencyCode } from '@/lib/kakeibo/currencies';
import type { Preferences, Settings } from '@/lib/kakeibo/settings';

import { applyCurrency } from './currency';
import { commitChange, type Journal } from './journal';

export function getSettings(journal: Journal): Promise<Settings> {
  return journal.database.runRead((repository) => repository.getSettings());
}

export function updatePreferences(journal: Journal, changes: Partial<Preferences>): Promise<void> {
  return commitChange(journal, async (repository) => {
    await repository.saveSettings({ ...(await repository.getSettings()), ...changes });
  });
}

export type SetupInput = { currencyCode: CurrencyCode; weekStart: WeekStart };

export function completeSetup(
  journal: Journal,
  { currencyCode, weekStart }: SetupInput,
): Promise<void> {
  return commitChange(journal, async (repository) => {
    const settings = await applyCurrency(repository, currencyCode);
    await repository.saveSettings({ ...settings, weekStart, onboarded: true });
  });
}
