import { getTableColumns } from 'drizzle-orm';

import { DEFAULT_SETTINGS } from '@/lib/kakeibo/settings';
import type { SettingsRepository } from '@/lib/ports';

import type { Orm } from '../orm';
import { settings, SETTINGS_ROW_ID } from '../schema';

export function createSettingsQueries(orm: Orm): SettingsRepository {
  const { id, revision, ...settingsColumns } = getTableColumns(settings);
  const selectSettings = orm.select(settingsColumns).from(settings).prepare();

  return {
    async getSettings() {
      return (await selectSettings.get()) ?? DEFAULT_SETTINGS;
    },

    async saveSettings(values) {
      await orm
        .insert(settings)
        .values({ id: SETTINGS_ROW_ID, ...values })
        .onConflictDoUpdate({ target: settings.id, set: values });
    },
  };
}
