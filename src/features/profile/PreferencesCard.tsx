import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { THEME_PREFERENCES, type Settings } from '@/db/settings';
import { t } from '@/i18n';
import { TEMP_UNITS } from '@/lib/temperature';
import { useDatabase } from '@/state/appContext';
import { showSaveError } from '@/state/queries';
import { updateSettings, useSettingsStore } from '@/state/settings';
import { spacing } from '@/theme';
import { AppText } from '@/ui/AppText';
import { RowCard } from '@/ui/Card';
import { ChipGroup, type Choice } from '@/ui/Chip';
import { Row } from '@/ui/Row';

export function PreferencesCard(): ReactNode {
  const database = useDatabase();
  const { theme, tempUnit } = useSettingsStore();

  function changeSettings(changes: Partial<Settings>): void {
    updateSettings(database, changes).catch(showSaveError);
  }

  return (
    <RowCard>
      <PreferenceRow
        title={t('profile.preferences.theme')}
        choices={THEME_PREFERENCES.map((value) => ({
          value,
          label: t(`profile.preferences.themes.${value}`),
        }))}
        value={theme}
        onChange={(value) => changeSettings({ theme: value })}
      />
      <PreferenceRow
        title={t('profile.preferences.tempUnit')}
        description={t('profile.preferences.tempUnitHint')}
        choices={TEMP_UNITS.map((value) => ({
          value,
          label: t(`profile.preferences.tempUnits.${value}`),
        }))}
        value={tempUnit}
        onChange={(value) => changeSettings({ tempUnit: value })}
      />
    </RowCard>
  );
}

interface PreferenceRowProps<Value> {
  title: string;
  description?: string;
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function PreferenceRow<Value>({
  title,
  description,
  ...groupProps
}: PreferenceRowProps<Value>): ReactNode {
  return (
    <Row style={styles.row}>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {description !== undefined && (
          <AppText variant="small" color="onSurfaceVariant">
            {description}
          </AppText>
        )}
      </View>
      <View style={styles.choices}>
        <ChipGroup accessibilityLabel={title} {...groupProps} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', rowGap: spacing.sm, paddingVertical: spacing.md },
  text: { flexGrow: 1, maxWidth: '100%' },
  choices: { maxWidth: '100%' },
});
