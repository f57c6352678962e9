import { create } from 'zustand';

import type { Database } from '@/db/database';
import { findSettings, saveSettings, type Settings } from '@/db/settings';
import type { LocaleConventions } from '@/lib/format';

export const useSettingsStore = create<Settings>(() => ({ theme: 'system', tempUnit: 'C' }));

export function applyDefaultSettings(locale: LocaleConventions): void {
  useSettingsStore.setState({ theme: 'system', tempUnit: locale.tempUnit });
}

export async function loadStoredSettings(database: Database): Promise<void> {
  const storedSettings = await findSettings(database);
  if (storedSettings) useSettingsStore.setState(storedSettings);
}

export async function updateSettings(
  database: Database,
  changes: Partial<Settings>,
): Promise<void> {
  const settings = { ...useSettingsStore.getState(), ...changes };
  await saveSettings(database, settings);
  useSettingsStore.setState(settings);
}
