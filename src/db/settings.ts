import type { TempUnit } from '@/lib/temperature';

import type { SqlExecutor } from './database';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export interface Settings {
  theme: ThemePreference;
  /** The unit that a new recipe starts with. */
  tempUnit: TempUnit;
}

export async function findSettings(executor: SqlExecutor): Promise<Settings | null> {
  const [settings] = await executor.query<Settings>(
    'SELECT theme, temp_unit AS tempUnit FROM settings',
  );
  return settings ?? null;
}

export async function saveSettings(executor: SqlExecutor, settings: Settings): Promise<void> {
  await executor.query('INSERT OR REPLACE INTO settings (id, theme, temp_unit) VALUES (1, ?, ?)', [
    settings.theme,
    settings.tempUnit,
  ]);
}
