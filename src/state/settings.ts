import { create } from 'zustand';

import type { Database } from '@/db/database';
import { findSettings, saveSettings, type Settings } from '@/db/settings';
import type { LocaleConventions } from '@/lib/format';

export const useSettingsStore = create<Settings>(() => ({ theme: 'system', tempUnit: 'C' }));

export async function loadSettings(database: Database, locale: LocaleConventions): Promise<void> {
  const storedSettings = await findSettings(database);
  useSettingsStore.setState(storedSettings ?? { theme: 'system', tempUnit: locale.tempUnit });
}

export async function updateSettings(
  database: Database,
  changes: Partial<Settings>,
): Promise<void> {
  const settings = { ...useSettingsStore.getState(), ...changes };
  await saveSettings(database, settings);
  useSettingsStore.setState(settings);
}
